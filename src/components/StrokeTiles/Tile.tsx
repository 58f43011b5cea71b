import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

interface Props {
  title: string;
  /** A picture or a large number. */
  children: ReactNode;
  /** Spoken in place of `children`. */
  valueText?: string;
  lines: readonly string[];
  note?: string | null;
}

/** One element of a stroke. Tiles share the length of their row or column. */
export function Tile({
  title,
  children,
  valueText,
  lines,
  note,
}: Props): ReactElement {
  const textProps = {
    variant: 'caption',
    align: 'center',
    maxScale: LIMITED_TEXT_SCALE,
  } as const;
  return (
    <Card
      accessible
      role="group"
      aria-label={[title, valueText, ...lines, note].filter(Boolean).join(', ')}
      style={styles.tile}>
      <Text {...textProps} tone="secondary">
        {title}
      </Text>
      {children}
      {lines.map(line => (
        <Text key={line} {...textProps} weight="extraBold">
          {line}
        </Text>
      ))}
      {note ? (
        <Text {...textProps} tone="secondary">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
});
