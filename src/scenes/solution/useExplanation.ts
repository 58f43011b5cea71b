import {getDeflectionDeg} from 'domain/solver/deflection';
import type {BallHit, Shot, Solution} from 'domain/solver/types';
import type {SystemReading} from 'domain/systems/types';
import type {BallColors} from 'domain/table/ballColors';
import {isLongRail} from 'domain/table/rails';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';

/** Returns the reason for a shot, built from its own numbers, or '' if there is no shot. */
export function useExplanation(
  solution: Solution,
  ballColors: BallColors,
): string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatDegrees} = useStrokeText();
  const {formatAim, formatRouteName} = useSystemText();
  const {shot, reading, fineAim, markers} = solution;
  if (!shot) {
    return '';
  }
  const aim = formatAim(solution);
  const firstIndex = shot.recording.verdict.firstBall ?? 1;
  const first = t(`shot.colors.${ballColors[firstIndex]}`);
  const second = t(`shot.colors.${ballColors[firstIndex === 1 ? 2 : 1]}`);

  function explainHit({side, isWholeEighth, eighths}: BallHit): string {
    return t(`solution.explanation.${side}Hit`, {
      thickness: isWholeEighth ? `${eighths}/8` : aim,
      color: first,
    });
  }

  function explainRoute(scoringShot: Shot): string {
    const railNames = scoringShot.rails.map(({rail}) =>
      t(`solution.explanation.${isLongRail(rail) ? 'longRail' : 'shortRail'}`),
    );
    const values = {
      angle: formatDegrees(getDeflectionDeg(scoringShot)),
      rails: railNames.join(' – '),
      color: second,
    };
    return scoringShot.family
      ? t('solution.explanation.namedRoute', {
          ...values,
          name: formatRouteName(solution),
        })
      : t('solution.explanation.route', values);
  }

  function explainReading(systemReading: SystemReading): string {
    if (systemReading.kind === 'mirror') {
      const name = solution.systemId === 'ticky' ? 'ticky' : 'umbrella';
      const angle = formatDegrees(systemReading.approachAngleDeg);
      return t(`solution.explanation.${name}`, {aim, angle, color: first});
    }
    const isFactor = markers.some(marker => marker.isFactor);
    return t('solution.explanation.track', {
      aim,
      start: formatRailNumber(formatter, {
        value: systemReading.start,
        isFactor,
      }),
      arrival: formatRailNumber(formatter, {
        value: systemReading.arrival,
        isFactor,
      }),
    });
  }

  if (shot.kiss) {
    return t(`solution.explanation.${shot.kiss.otherBall}Kiss`, {
      first,
      second,
    });
  }
  if (shot.outcome === 'miss') {
    return t('solution.explanation.miss');
  }
  const sentences = [
    shot.hit && `${explainHit(shot.hit)} ${explainRoute(shot)}`,
    reading && explainReading(reading),
    fineAim !== null &&
      t('solution.explanation.fineAim', {
        fineAim: formatRailNumber(formatter, {value: fineAim}),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}
