import {useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {selectDrillAttempts} from 'data/drills/slice';
import {
  recordDrillAttempt,
  reopenDrill,
  undoDrillAttempt,
  type FinishedDrill,
} from 'data/drills/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import type {Drill} from 'domain/drills/catalogue';
import {countMade, type AttemptOutcome} from 'domain/drills/session';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';

interface DrillViewModel {
  attempts: readonly AttemptOutcome[];
  /** Set from the tenth attempt until the drill is repeated. */
  finishedDrill: FinishedDrill | null;
  recordAttempt(outcome: AttemptOutcome): void;
  undoAttempt(): void;
  repeatDrill(): void;
}

export function useDrillViewModel(drill: Drill): DrillViewModel {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const attempts = useAppSelector(state =>
    selectDrillAttempts(state, drill.id),
  );
  const [finishedDrill, setFinishedDrill] = useState<FinishedDrill | null>(
    null,
  );
  // A second tap on the tenth attempt can arrive before the result renders.
  const isFinishedRef = useRef(false);

  function updateFinishedDrill(nextDrill: FinishedDrill | null): void {
    isFinishedRef.current = nextDrill !== null;
    setFinishedDrill(nextDrill);
  }

  return {
    attempts,
    finishedDrill,
    recordAttempt(outcome) {
      if (isFinishedRef.current) {
        return;
      }
      const result = dispatch(recordDrillAttempt(drill, outcome));
      updateFinishedDrill(result);
      haptics.trigger(result ? 'success' : 'selection');
      AccessibilityInfo.announceForAccessibility(
        t('practice.drill.tally', {
          made: countMade([...attempts, outcome]),
          played: attempts.length + 1,
        }),
      );
    },
    undoAttempt() {
      dispatch(
        finishedDrill
          ? reopenDrill(drill, finishedDrill)
          : undoDrillAttempt(drill),
      );
      updateFinishedDrill(null);
    },
    repeatDrill: () => updateFinishedDrill(null),
  };
}
