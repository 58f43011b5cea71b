import {useState} from 'react';
import {useAppSelector} from 'data/hooks';
import {selectActiveProfileValues} from 'data/tableProfiles/selectors';
import {
  findInconsistentShot,
  GUIDED_SHOTS,
} from 'domain/calibration/guidedShots';
import {replaceObservations} from 'domain/calibration/profileEdits';
import type {TableSettings} from 'domain/calibration/resolveTable';
import {useActiveProfileSave} from 'hooks/useActiveProfileSave';

type CalibrationStep =
  | {name: 'shot' | 'inconsistent'; shotIndex: number}
  | {name: 'result'; settings: TableSettings};

export interface CalibrationViewModel {
  step: CalibrationStep;
  /** Corner-5 arrival numbers. An unmarked shot has its expected arrival. */
  arrivals: readonly number[];
  hasProgress: boolean;
  /** True once all shots were evaluated, so a repeated shot leads straight to the result. */
  isRepeating: boolean;
  markArrival(shotIndex: number, arrival: number): void;
  openShot(shotIndex: number): void;
  evaluateShots(): void;
  saveCalibration(settings: TableSettings): void;
}

const EXPECTED_ARRIVALS = GUIDED_SHOTS.map(({arrival}) => arrival);

export function useCalibrationViewModel(): CalibrationViewModel {
  const profileValues = useAppSelector(selectActiveProfileValues);
  const [step, setStep] = useState<CalibrationStep>({
    name: 'shot',
    shotIndex: 0,
  });
  const [arrivals, setArrivals] = useState(EXPECTED_ARRIVALS);
  const [isRepeating, setIsRepeating] = useState(false);
  const isAtStart = step.name === 'shot' && step.shotIndex === 0;
  return {
    step,
    arrivals,
    hasProgress: arrivals !== EXPECTED_ARRIVALS || !isAtStart,
    isRepeating,
    markArrival: (shotIndex, arrival) =>
      setArrivals(values =>
        values.map((value, index) => (index === shotIndex ? arrival : value)),
      ),
    openShot: shotIndex => setStep({name: 'shot', shotIndex}),
    evaluateShots() {
      const settings = replaceObservations(profileValues, arrivals);
      const shotIndex = findInconsistentShot(settings);
      setIsRepeating(true);
      setStep(
        shotIndex === null
          ? {name: 'result', settings}
          : {name: 'inconsistent', shotIndex},
      );
    },
    saveCalibration: useActiveProfileSave(),
  };
}
