import {getDisplayedPercent} from 'domain/solver/ranking';
import type {Solution} from 'domain/solver/types';
import {SYSTEMS} from 'domain/systems/registry';
import type {SystemId} from 'domain/systems/systemIds';
import type {DiamondReading} from 'domain/systems/types';
import type {Range} from 'domain/table/numbers';
import {formatRailNumber} from './railNumber';
import {useFormatter} from './useFormatter';
import {useStrokeText} from './useStrokeText';
import {useTranslation} from './useTranslation';

/** The constant of the Reverse formula, in diamonds. */
const REVERSE_CONSTANT = 2;

interface SystemText {
  formatFormula(systemId: SystemId): string;
  /** The formula with a reading's numbers, true in the current notation. */
  formatArithmetic(reading: DiamondReading, offset?: number): string;
  formatRange(systemId: SystemId): string;
  formatOffset(systemId: SystemId, offset: number): string;
  formatChance(successProbability: number): string;
  /** The headline number: diamonds, or the thickness for ball-first. */
  formatAim(solution: Solution): string | null;
  formatMargin(solution: Solution): string | null;
  /** The system's name, or the shot family of a ball-first route. */
  formatRouteName(solution: Solution): string;
}

export function useSystemText(): SystemText {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatDegrees} = useStrokeText();
  const {formatNumber, formatPercent} = formatter;
  const formatValue = (value: number, isFactor = false): string =>
    formatRailNumber(formatter, {value, isFactor});
  const formatBounds = (
    {min, max}: Range,
    formatBound: (value: number) => string,
  ): string => `${formatBound(min)}–${formatBound(max)}`;
  const notationTerms = {
    constant: formatValue(REVERSE_CONSTANT),
    divisor: formatter.notation === 'diamonds' ? ' ÷ 10' : '',
  };

  function formatOffset(systemId: SystemId, offset: number): string {
    const size = Math.abs(offset);
    const sizeText =
      systemId === 'ballFirst' ? formatDegrees(size, 1) : formatValue(size);
    return offset === 0 ? sizeText : `${offset < 0 ? '−' : '+'}${sizeText}`;
  }

  return {
    formatOffset,
    formatFormula: systemId => t(`systems.formulas.${systemId}`, notationTerms),
    formatArithmetic({aim, start, arrival}, offset = 0) {
      const system = SYSTEMS[aim.systemId];
      if (system.family !== 'railFirst') {
        throw new Error(
          `System ${aim.systemId} has no start and arrival numbers`,
        );
      }
      const expression = t(`systems.arithmetic.${system.id}`, {
        ...notationTerms,
        start: formatValue(start, system.hasFactorOperands),
        arrival: formatValue(arrival, system.hasFactorOperands),
      });
      const isExact =
        Math.abs(system.computeAim(start, arrival) - aim.value) < 1e-9;
      const equation = `${expression} ${isExact ? '=' : '≈'}\u00a0${formatValue(aim.value)}`;
      return offset === 0
        ? equation
        : t('systems.withOffset', {
            equation,
            offset: formatOffset(system.id, offset),
          });
    },
    formatRange(systemId) {
      const system = SYSTEMS[systemId];
      if (system.family === 'ballFirst') {
        return t('systems.ranges.ballFirst', {
          thickness: formatBounds(system.aimRange, value =>
            formatNumber(value, 2),
          ),
        });
      }
      if (system.family === 'railFirst') {
        const formatOperand = (value: number): string =>
          formatValue(value, system.hasFactorOperands);
        return t('systems.ranges.railFirst', {
          start: formatBounds(system.startRange, formatOperand),
          arrival: formatBounds(system.arrivalRange, formatOperand),
          aim: formatBounds(system.aimRange, formatValue),
        });
      }
      const angle = formatBounds(system.approachRangeDeg, formatDegrees);
      return system.gapRange
        ? t('systems.ranges.ticky', {
            angle,
            gap: formatBounds(system.gapRange, formatNumber),
          })
        : t('systems.ranges.umbrella', {
            angle,
            distance: formatNumber(system.minCornerDistance),
          });
    },
    formatChance(successProbability) {
      const percent = getDisplayedPercent(successProbability);
      // An estimate is never shown as impossible or certain.
      if (percent === 0) {
        return `<${formatPercent(0.05)}`;
      }
      return percent === 100
        ? `>${formatPercent(0.95)}`
        : formatPercent(percent / 100);
    },
    formatAim({aim, shot}) {
      if (shot?.hit) {
        return formatNumber(shot.hit.thickness, 2);
      }
      return aim === null ? null : formatValue(aim);
    },
    formatMargin({systemId, margin}) {
      if (margin === null) {
        return null;
      }
      return `±${systemId === 'ballFirst' ? formatDegrees(margin, 1) : formatValue(margin)}`;
    },
    formatRouteName: ({systemId, shot}) =>
      systemId === 'ballFirst' && shot?.family
        ? t(`systems.families.${shot.family}`)
        : t(`common.systems.${systemId}`),
  };
}
