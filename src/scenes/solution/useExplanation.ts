import {useTranslation} from 'react-i18next';
import type {Shot, Solution} from 'domain/solver/types';
import {SYSTEMS} from 'domain/systems/registry';
import type {SystemReading} from 'domain/systems/types';
import type {BallColors} from 'domain/table/ballColors';
import {isLongRail} from 'domain/table/rails';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useSystemText} from 'i18n/useSystemText';

/** Returns the reason for a shot in a few sentences built from its own numbers. */
export function useExplanation(
  solution: Solution,
  ballColors: BallColors,
): string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatDegrees} = useStrokeText();
  const {formatAim, formatRouteName} = useSystemText();
  const aim = formatAim(solution);

  function explainBallFirst({
    plan,
    hit,
    rails,
    outcome,
    family,
  }: Shot): string[] {
    if (!hit || plan.aim.systemId !== 'ballFirst') {
      return [];
    }
    const sentences: string[] = [
      t(`solution.explanation.${hit.side}Hit`, {
        thickness: hit.isWholeEighth ? `${hit.eighths}/8` : aim,
        color: t(`shot.colors.${ballColors[plan.aim.ballIndex]}`),
      }),
    ];
    if (outcome === 'point') {
      sentences.push(
        t(
          family
            ? 'solution.explanation.namedRoute'
            : 'solution.explanation.route',
          {
            ...(family && {name: formatRouteName(solution)}),
            rails: rails
              .map(({rail}) =>
                t(
                  isLongRail(rail)
                    ? 'solution.explanation.longRail'
                    : 'solution.explanation.shortRail',
                ),
              )
              .join(' – '),
            color: t(`shot.colors.${ballColors[3 - plan.aim.ballIndex]}`),
          },
        ),
      );
    }
    return sentences;
  }

  function explainReading(reading: SystemReading): string {
    if (reading.kind === 'mirror') {
      return t(
        reading.aim.systemId === 'ticky'
          ? 'solution.explanation.ticky'
          : 'solution.explanation.umbrella',
        {
          aim,
          color: t(`shot.colors.${ballColors[1]}`),
          angle: formatDegrees(reading.approachAngleDeg),
        },
      );
    }
    const system = SYSTEMS[reading.aim.systemId];
    const isFactor = system.family === 'railFirst' && system.hasFactorOperands;
    return t('solution.explanation.track', {
      aim,
      start: formatRailNumber(formatter, {value: reading.start, isFactor}),
      arrival: formatRailNumber(formatter, {value: reading.arrival, isFactor}),
    });
  }

  const {shot, reading, fineAim} = solution;
  if (!reading) {
    return shot ? explainBallFirst(shot).join(' ') : '';
  }
  return fineAim === null
    ? explainReading(reading)
    : `${explainReading(reading)} ${t('solution.explanation.fineAim', {fineAim: formatRailNumber(formatter, {value: fineAim})})}`;
}
