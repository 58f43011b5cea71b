import {useMemo, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {selectPuzzleDate} from 'data/daily/selectors';
import {submitDailyAnswer} from 'data/daily/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectEntityById} from 'data/records/selectors';
import {getPuzzle} from 'domain/daily/puzzle';
import {getUtcDate} from 'domain/daily/utcDate';
import type {Aim} from 'domain/systems/types';
import {useCurrentMinute} from 'hooks/useCurrentMinute';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {AimForm} from './AimForm';
import {Reveal} from './Reveal';

export function DailyPositionScene(): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const now = useCurrentMinute();
  const date = useAppSelector(state =>
    selectPuzzleDate(state, getUtcDate(now)),
  );
  const entry = useAppSelector(state =>
    selectEntityById(state, 'dailyEntry', date),
  );
  const puzzle = useMemo(() => getPuzzle(date), [date]);

  function submitAim(aim: Aim): void {
    const newEntry = dispatch(submitDailyAnswer(date, aim));
    if (newEntry) {
      haptics.trigger(newEntry.correct ? 'success' : 'warning');
      AccessibilityInfo.announceForAccessibility(
        t(newEntry.correct ? 'daily.correct' : 'daily.incorrect'),
      );
    }
  }

  // The key discards the aim or the chosen answer when the puzzle changes at midnight.
  return entry ? (
    <Reveal key={date} puzzle={puzzle} entry={entry} now={now} />
  ) : (
    <AimForm key={date} puzzle={puzzle} onSubmit={submitAim} />
  );
}
