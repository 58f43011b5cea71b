import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from 'services/ServicesContext';

function truncateToMinute(date: Date): number {
  return date.getTime() - (date.getTime() % millisecondsInMinute);
}

/** Returns the current minute, updated on each minute and on foregrounding. */
export function useCurrentMinute(): Date {
  const {clock} = useServices();
  const [minuteMs, setMinuteMs] = useState(() =>
    truncateToMinute(clock.getNow()),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateMinute(): void {
      const now = clock.getNow();
      const startMs = truncateToMinute(now);
      setMinuteMs(startMs);
      clearTimeout(timer);
      timer = setTimeout(
        updateMinute,
        startMs + millisecondsInMinute - now.getTime(),
      );
    }
    updateMinute();
    const subscription = AppState.addEventListener('change', updateMinute);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return useMemo(() => new Date(minuteMs), [minuteMs]);
}
