import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Text, type Tone} from 'components/Text';
import {spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {useIsTablet} from 'theme/windowSize';

interface Props {
  title: string;
  /** A picture or a large number. */
  children: ReactNode;
  /** Spoken in place of `children`. */
  valueText?: string;
  lines: readonly string[];
  note?: string | null;
}

const TABLET_PICTURE_SCALE = 1.7;

/** Returns the factor for a tile's picture, which is larger on a tablet. */
export function useTileScale(): number {
  return useIsTablet() ? TABLET_PICTURE_SCALE : 1;
}

/** The large number of a tile. */
export function TileNumber({
  tone,
  text,
}: {
  tone: Tone;
  text: string;
}): ReactElement {
  return (
    <Text variant={useTileScale() > 1 ? 'display' : 'heading'} tone={tone}>
      {text}
    </Text>
  );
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
    variant: useTileScale() > 1 ? 'body' : 'caption',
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
      <View style={styles.content}>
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
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
