import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTextScale} from 'theme/textScale';
import {spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

interface Props {
  diagram: ReactNode;
  children: ReactNode;
}

/**
 * Keeps a diagram in view above the scrolling controls that change it. With
 * large text the controls need the height, so the diagram scrolls with them.
 */
export function PinnedDiagram({diagram, children}: Props): ReactElement {
  const isPinned = useTextScale() <= LIMITED_TEXT_SCALE;
  return (
    <>
      {isPinned && diagram}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {!isPinned && diagram}
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingBottom: spacing.xs},
});
