import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useIsTextLarge} from 'theme/textScale';
import {spacing} from 'theme/tokens';

interface Props {
  diagram: ReactNode;
  children: ReactNode;
}

/**
 * Keeps a diagram in view above the scrolling controls that change it. With
 * large text the controls need the height, so the diagram scrolls with them.
 */
export function PinnedDiagram({diagram, children}: Props): ReactElement {
  const isPinned = !useIsTextLarge();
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
