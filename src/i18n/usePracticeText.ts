import type {PlanReason} from 'domain/drills/plan';
import type {PlanDescription, Shot} from 'domain/solver/types';
import {formatRailNumber} from './railNumber';
import {useFormatter} from './useFormatter';
import {useStrokeText} from './useStrokeText';
import {useSystemText} from './useSystemText';
import {useTranslation} from './useTranslation';

interface PracticeText {
  formatPlanReason(reason: PlanReason): string;
  /** The number and its rail, or the thickness, side and cut angle. */
  formatShotAim(shot: Shot): string;
  /** The worked formula where there is one, and otherwise the aim. */
  formatDerivation(solution: PlanDescription, shot: Shot): string;
}

export function usePracticeText(): PracticeText {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatDegrees} = useStrokeText();
  const {formatArithmetic} = useSystemText();
  const {formatNumber, formatPercent} = formatter;

  function formatShotAim({plan: {aim}, hit, displayedAim}: Shot): string {
    if (aim.systemId !== 'ballFirst') {
      return t(`practice.aims.${aim.rail}`, {
        aim: formatRailNumber(formatter, {value: displayedAim}),
      });
    }
    return t(`practice.aims.${hit?.side ?? aim.side}`, {
      thickness: formatNumber(hit?.thickness ?? aim.value, 2),
      angle: formatDegrees(displayedAim),
    });
  }

  return {
    formatShotAim,
    formatDerivation({reading, offset, fineAim}, shot) {
      if (reading?.kind !== 'diamond' || !reading.isInRange) {
        return formatShotAim(shot);
      }
      const equation = formatArithmetic(reading, offset);
      return fineAim === null
        ? equation
        : t('practice.withFineAim', {
            equation,
            aim: formatRailNumber(formatter, {value: fineAim}),
          });
    },
    formatPlanReason(reason) {
      switch (reason.type) {
        case 'weakSystem':
          return t('practice.reasons.weakSystem', {
            accuracy: formatPercent(reason.accuracy),
          });
        case 'missPattern':
          return t(`practice.reasons.missPattern.${reason.missType}`);
        case 'accuracyGoal':
          return t('practice.reasons.accuracyGoal', {
            target: formatPercent(reason.target),
          });
        case 'averageGoal':
          return t('practice.reasons.averageGoal', {
            target: formatter.formatAverage(reason.target),
          });
        default:
          return t(`practice.reasons.${reason.type}`);
      }
    },
  };
}
