import {useMemo} from 'react';
import {selectEditorBallColors} from 'data/editor/selectors';
import {loadLayout, updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {playLessonExample} from 'domain/lessons/lessonExample';
import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import type {PlayedPlan} from 'domain/solver/types';
import type {SystemId} from 'domain/systems/systemIds';
import type {BallColors} from 'domain/table/ballColors';
import type {BallLayout} from 'domain/table/coordinates';
import {useAppNavigation} from 'navigation/routes';

export interface SystemDetailViewModel {
  balls: BallLayout;
  ballColors: BallColors;
  solution: PlayedPlan;
  openExample(): void;
}

export function useSystemDetailViewModel(
  systemId: SystemId,
): SystemDetailViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const balls = EXAMPLE_LAYOUTS[systemId];
  const solution = useMemo(() => playLessonExample(systemId), [systemId]);
  return {
    balls,
    ballColors: useAppSelector(selectEditorBallColors),
    solution,
    openExample() {
      dispatch(loadLayout(balls));
      dispatch(updateSetup({systemId}));
      navigation.popTo('Tabs', {screen: 'Solve'});
    },
  };
}
