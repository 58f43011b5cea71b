import type {Formatter} from './formatter';

/**
 * Formats a system number with the digits that it needs, up to hundredths of a
 * diamond. A factor reads the same in both notations.
 */
export function formatRailNumber(
  formatter: Formatter,
  {value, isFactor = false}: {value: number; isFactor?: boolean},
  minFractionDigits = 1,
): string {
  const hundredths = Math.round(value * 100);
  const requiredDigits =
    hundredths % 100 === 0 ? 0 : hundredths % 10 === 0 ? 1 : 2;
  const fractionDigits = Math.max(minFractionDigits, requiredDigits);
  return isFactor
    ? formatter.formatNumber(value, fractionDigits)
    : formatter.formatDiamonds(value, fractionDigits);
}
