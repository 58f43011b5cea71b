import {GUIDED_SHOTS} from 'domain/calibration/guidedShots';
import {FORMULA_STEP} from 'domain/systems/aim';
import {roundToStep} from 'domain/table/numbers';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';

/** In Corner-5 a larger arrival number is longer. */
export function classifyDifference(
  difference: number,
): 'none' | 'long' | 'short' {
  const roundedDifference = roundToStep(difference, FORMULA_STEP);
  if (roundedDifference === 0) {
    return 'none';
  }
  return roundedDifference > 0 ? 'long' : 'short';
}

interface ArrivalText {
  formatLine(shotIndex: number): string;
  /** The arrival and its difference from the expected one. */
  formatArrival(shotIndex: number, arrival: number): string;
}

export function useArrivalText(): ArrivalText {
  const {t} = useTranslation();
  const {formatDiamonds} = useFormatter();
  return {
    formatLine: shotIndex =>
      t('tables.calibration.line', {
        start: formatDiamonds(GUIDED_SHOTS[shotIndex].start),
        aim: formatDiamonds(GUIDED_SHOTS[shotIndex].aim),
      }),
    formatArrival(shotIndex, arrival) {
      const difference = arrival - GUIDED_SHOTS[shotIndex].arrival;
      return t(
        `tables.calibration.differences.${classifyDifference(difference)}`,
        {
          arrival: formatDiamonds(arrival),
          difference: formatDiamonds(Math.abs(difference)),
        },
      );
    },
  };
}
