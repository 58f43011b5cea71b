import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {findDrill, type Drill} from 'domain/drills/catalogue';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {AttemptControls} from './AttemptControls';
import {DrillDetails} from './DrillDetails';
import {DrillResult} from './DrillResult';
import {useDrillViewModel} from './useDrillViewModel';

function DrillSession({drill}: {drill: Drill}): ReactElement {
  const {t} = useTranslation();
  const model = useDrillViewModel(drill);
  if (model.finishedDrill) {
    return (
      <DrillResult
        drill={drill}
        result={model.finishedDrill}
        onRepeat={model.repeatDrill}
        onUndo={model.undoAttempt}
      />
    );
  }
  return (
    <Screen
      title={t(`drills.${drill.id}.name`)}
      leading="close"
      footer={
        <AttemptControls
          attempts={model.attempts}
          onRecord={model.recordAttempt}
          onUndo={model.undoAttempt}
        />
      }>
      <DrillDetails drill={drill} />
    </Screen>
  );
}

export function DrillScene({route}: StackSceneProps<'Drill'>): ReactElement {
  useKeepAwake();
  const {drillId} = route.params;
  const drill = findDrill(drillId);
  if (!drill) {
    throw new Error(`drillId "${drillId}" is not in the catalogue`);
  }
  // The result's next drill changes the parameters of this same route.
  return <DrillSession key={drillId} drill={drill} />;
}
