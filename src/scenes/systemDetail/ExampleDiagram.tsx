import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ShotDiagram} from 'components/ShotDiagram';
import {PlaybackButton} from 'components/ShotDiagram/PlaybackButton';
import {usePlayback} from 'components/ShotDiagram/usePlayback';
import {Row, Stack} from 'components/Stack';
import {ROLE_COLORS} from 'components/TableDiagram/SystemNumbers';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';
import {radii, spacing} from 'theme/tokens';
import {useContentWidth} from 'theme/windowSize';
import {
  getAimTagPoint,
  IMAGE_COLOR,
  MirrorImage,
  MirrorImageSpacer,
} from './MirrorImage';
import type {SystemDetailViewModel} from './useSystemDetailViewModel';

function LegendItem({
  label,
  color,
}: {
  label: string;
  color: string;
}): ReactElement {
  return (
    <Row gap="xxs" style={styles.legendItem}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

export function ExampleDiagram({
  model,
}: {
  model: SystemDetailViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {balls, ballColors, solution} = model;
  const {systemId, reading, markers, shot} = solution;
  const playback = usePlayback(shot);
  const width = useContentWidth();
  const image = reading?.kind === 'mirror' ? reading.image : null;
  return (
    <Stack gap="xs">
      <View>
        {image && <MirrorImageSpacer image={image} />}
        <ShotDiagram
          balls={balls}
          ballColors={ballColors}
          shot={shot}
          markers={markers}
          aimTagPoint={
            image && shot.aimPoint
              ? getAimTagPoint(shot.aimPoint, image, width)
              : undefined
          }
          playback={playback}
          overlay={
            image && (
              <MirrorImage
                image={image}
                ball={balls[1]}
                aimPoint={shot.aimPoint!}
              />
            )
          }
        />
      </View>
      <Row>
        <Stack gap="none" isFlexible>
          <Text weight="extraBold">{t(`solve.summaries.${systemId}`)}</Text>
          <Row isWrapping gap="none">
            {markers.map(({role}) => (
              <LegendItem
                key={role}
                color={ROLE_COLORS[role]}
                label={t(
                  `lessons.legend.${role === 'arrival' && systemId === 'reverse' ? 'secondRail' : role}`,
                )}
              />
            ))}
            {image && (
              <LegendItem
                color={IMAGE_COLOR}
                label={t('lessons.legend.image')}
              />
            )}
          </Row>
        </Stack>
        <PlaybackButton playback={playback} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  legendItem: {marginRight: spacing.sm},
  swatch: {width: spacing.xs, height: spacing.xs, borderRadius: radii.pill},
});
