import type {ReactElement} from 'react';
import {DiscardGuard} from 'components/DiscardGuard';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {InconsistentStep} from './InconsistentStep';
import {ResultStep} from './ResultStep';
import {ShotStep} from './ShotStep';
import {useCalibrationViewModel} from './useCalibrationViewModel';

/** Calibrates the chosen table from three guided Corner-5 shots. */
export function CalibrationScene(): ReactElement {
  const model = useCalibrationViewModel();
  const {step} = model;
  useKeepAwake();
  return (
    <>
      {step.name === 'shot' && (
        <ShotStep
          key={step.shotIndex}
          shotIndex={step.shotIndex}
          model={model}
        />
      )}
      {step.name === 'inconsistent' && (
        <InconsistentStep shotIndex={step.shotIndex} model={model} />
      )}
      {step.name === 'result' && (
        <ResultStep settings={step.settings} model={model} />
      )}
      <DiscardGuard hasUnsavedChanges={model.hasProgress} />
    </>
  );
}
