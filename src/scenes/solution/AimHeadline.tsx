import type {ReactElement} from 'react';
import {Row, Stack} from 'components/Stack';
import {ThicknessPicture} from 'components/StrokeTiles/ThicknessPicture';
import {Text} from 'components/Text';
import type {Solution} from 'domain/solver/types';
import type {BallColors} from 'domain/table/ballColors';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {styles} from './styles';

interface Props {
  solution: Solution;
  ballColors: BallColors;
}

function BallAimDetails({
  solution: {shot},
  ballColors,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatEighths, formatDegrees} = useStrokeText();
  if (!shot?.hit || shot.plan.aim.systemId !== 'ballFirst') {
    return null;
  }
  const {hit} = shot;
  return (
    <>
      <ThicknessPicture
        hit={hit}
        cueColor={ballColors[0]}
        targetColor={ballColors[shot.plan.aim.ballIndex]}
        height={42}
      />
      <Stack gap="none" style={styles.headlineDetails}>
        <Text weight="extraBold">{`${formatEighths(hit)} · ${t(`shot.hitSides.${hit.side}`)}`}</Text>
        <Text tone="secondary">
          {t('solution.cutAngle', {angle: formatDegrees(hit.cutAngleDeg)})}
        </Text>
      </Stack>
    </>
  );
}

function RailAimDetails({
  solution: {reading, offset, fineAim},
}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatArithmetic} = useSystemText();
  return (
    <Stack gap="none" style={styles.headlineDetails}>
      <Text>
        {reading?.kind === 'diamond'
          ? formatArithmetic(reading, offset)
          : t('solution.mirrorAim')}
      </Text>
      {fineAim !== null && (
        <Text variant="label" weight="extraBold" tone="gold">
          {t('solution.fineAim', {
            aim: formatRailNumber(formatter, {value: fineAim}),
          })}
        </Text>
      )}
    </Stack>
  );
}

/** The number that the player reads at arm's length, with where it comes from. */
export function AimHeadline(props: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAim} = useSystemText();
  const isBallFirst = props.solution.systemId === 'ballFirst';
  return (
    <Stack gap="none">
      <Text variant="caption" tone="secondary">
        {t(isBallFirst ? 'shot.thickness' : 'solution.aimCaption')}
      </Text>
      <Row isWrapping style={styles.headline}>
        <Text variant="display" tone="gold" testID="aim-value">
          {formatAim(props.solution)}
        </Text>
        {isBallFirst ? (
          <BallAimDetails {...props} />
        ) : (
          <RailAimDetails {...props} />
        )}
      </Row>
    </Stack>
  );
}
