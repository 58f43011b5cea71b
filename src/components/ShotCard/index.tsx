import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {TouchableCard} from 'components/Card';
import {CHEVRON} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {TableThumbnail} from 'components/TableThumbnail';
import {Text} from 'components/Text';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import type {Drill} from 'domain/drills/catalogue';
import {playShot} from 'domain/solver/playShot';
import {clampToRange} from 'domain/table/numbers';
import {useIsTextLarge} from 'theme/textScale';
import {spacing} from 'theme/tokens';

/** The thumbnail's share of the window width, beside the text and above it. */
const THUMBNAIL_WINDOW_RATIOS = {beside: 0.3, above: 0.55};
const THUMBNAIL_WIDTH_RANGE = {min: 88, max: 168};

export interface ShotCardProps {
  /** The drill that the thumbnail shows. */
  drill: Drill;
  title: string;
  /** A small line above the title. */
  caption?: string;
  description?: string;
  /** Spoken in place of `children`. */
  statusText?: string;
  children?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A card with the thumbnail of a drill's shot. */
export function ShotCard({
  drill,
  title,
  caption,
  description,
  statusText,
  children,
  trailing = CHEVRON,
  onPress,
}: ShotCardProps): ReactElement {
  const shot = useMemo(
    () => playShot(drill.balls, STANDARD_TABLE, drill.plan),
    [drill],
  );
  const {width} = useWindowDimensions();
  const isStacked = useIsTextLarge();
  const windowRatio = THUMBNAIL_WINDOW_RATIOS[isStacked ? 'above' : 'beside'];
  const thumbnail = (
    <TableThumbnail
      balls={drill.balls}
      shot={shot}
      width={Math.round(
        clampToRange(width * windowRatio, THUMBNAIL_WIDTH_RANGE),
      )}
    />
  );
  const details = (
    <Stack gap="none" isFlexible={!isStacked} style={styles.details}>
      {caption ? (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      ) : null}
      <Text variant="label" weight="extraBold">
        {title}
      </Text>
      {description ? (
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
  return (
    <TouchableCard
      accessibilityLabel={[caption, title, description, statusText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}>
      <Row gap="sm" justify="space-between">
        {thumbnail}
        {!isStacked && details}
        {trailing}
      </Row>
      {isStacked && details}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm},
  details: {gap: 2},
});
