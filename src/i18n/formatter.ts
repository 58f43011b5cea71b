import type {Locale} from 'date-fns';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import {tr} from 'date-fns/locale/tr';
import {vi} from 'date-fns/locale/vi';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from './languages';

/** `diamonds` writes the third diamond as 3.0, and `tens` writes it as 30. */
export type Notation = 'diamonds' | 'tens';

type DateStyle =
  | 'date'
  | 'monthYear'
  | 'shortMonthYear'
  | 'month'
  | 'dayMonth'
  | 'weekday'
  | 'time';

/** Stands for a statistic that has too little data. */
export const NO_VALUE = '—';

const DATE_LOCALES: Record<Language, Locale> = {en: enUS, ko, tr, vi};

const DATE_PATTERNS: Record<DateStyle, Record<Language, string>> = {
  date: {en: 'MMM d, y', ko: 'y년 M월 d일', tr: 'd MMM y', vi: 'dd/MM/y'},
  monthYear: {en: 'MMMM y', ko: 'y년 M월', tr: 'MMMM y', vi: "'Tháng' M/y"},
  shortMonthYear: {en: 'MMM y', ko: 'y. M.', tr: 'MMM y', vi: 'MM/y'},
  month: {en: 'MMM', ko: 'M월', tr: 'MMM', vi: "'Th'M"},
  dayMonth: {en: 'MMM d', ko: 'M월 d일', tr: 'd MMM', vi: 'dd/MM'},
  weekday: {en: 'EEE', ko: 'EEE', tr: 'EEE', vi: 'EEEEE'},
  time: {en: 'h:mm a', ko: 'a h:mm', tr: 'HH:mm', vi: 'HH:mm'},
};

export interface Formatter {
  language: Language;
  notation: Notation;
  /** Without `fractionDigits`, shows up to three and no trailing zeros. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** Formats a 0-1 ratio as a whole percentage. */
  formatPercent(ratio: number): string;
  /** Formats points per inning to three decimals, and null as a dash. */
  formatAverage(average: number | null): string;
  /** `fractionDigits` is the precision in diamonds: 2 gives 2.86 or 28.6. */
  formatDiamonds(diamonds: number, fractionDigits?: number): string;
  /** Accepts a Date, an ISO instant or a `yyyy-mm-dd` calendar date. */
  formatDate(date: Date | string, style?: DateStyle): string;
}

export function getDefaultNotation(language: Language): Notation {
  return language === 'en' ? 'diamonds' : 'tens';
}

export function createFormatter(
  language: Language,
  notation: Notation,
): Formatter {
  // Constructing an Intl.NumberFormat is a slow native call on Hermes.
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();
  const percentFormat = new Intl.NumberFormat(language, {style: 'percent'});

  function formatNumber(value: number, fractionDigits?: number): string {
    const maximumFractionDigits = fractionDigits ?? 3;
    const numberFormat =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits,
      });
    numberFormats.set(fractionDigits, numberFormat);
    const isRoundedToZero = Math.abs(value) < 0.5 / 10 ** maximumFractionDigits;
    return numberFormat.format(isRoundedToZero ? 0 : value);
  }

  return {
    language,
    notation,
    formatNumber,
    formatPercent: ratio => percentFormat.format(ratio),
    formatAverage: average =>
      average === null ? NO_VALUE : formatNumber(average, 3),
    formatDiamonds: (diamonds, fractionDigits = 1) =>
      notation === 'tens'
        ? formatNumber(diamonds * 10, Math.max(0, fractionDigits - 1))
        : formatNumber(diamonds, fractionDigits),
    formatDate: (date, style = 'date') =>
      format(
        typeof date === 'string' ? parseISO(date) : date,
        DATE_PATTERNS[style][language],
        {locale: DATE_LOCALES[language]},
      ),
  };
}
