import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {minutesInHour} from 'date-fns/constants';
import {getDayEnd, getUtcDate} from 'domain/daily/utcDate';
import {useFormatter} from './useFormatter';
import {useTranslation} from './useTranslation';

/** Says when the puzzle after that of `puzzleDate` opens. */
export function useCountdownText(puzzleDate: string, now: Date): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const dayEnd = getDayEnd(puzzleDate);
  if (puzzleDate > getUtcDate(now)) {
    return t('daily.countdown.date', {date: formatDate(dayEnd)});
  }
  const minuteCount = differenceInMinutes(dayEnd, now);
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return hours > 0
    ? t('daily.countdown.hours', {hours, minutes})
    : t('daily.countdown.minutes', {minutes});
}
