import {useState} from 'react';
import {
  selectActiveProfile,
  selectEditorBallColors,
} from 'data/editor/selectors';
import {resetToBreak, selectSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import type {ShotSetup} from 'domain/records/schemas';
import type {BallColors} from 'domain/table/ballColors';
import {useAppNavigation} from 'navigation/routes';
import {useBallPlacement, type BallPlacement} from './useBallPlacement';

type SheetName =
  'system' | 'profile' | 'stroke' | 'more' | 'examples' | 'coordinates';

export interface SolveViewModel {
  setup: ShotSetup;
  placement: BallPlacement;
  ballColors: BallColors;
  /** Undefined for the standard table. */
  profileName: string | undefined;
  hasStrokeConstraint: boolean;
  isNudging: boolean;
  sheetName: SheetName | null;
  toggleNudging(): void;
  openSheet(name: SheetName): void;
  closeSheet(): void;
  resetBalls(): void;
  openCamera(): void;
  openSolution(): void;
}

export function useSolveViewModel(): SolveViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const setup = useAppSelector(selectSetup);
  const placement = useBallPlacement();
  const [isNudging, setIsNudging] = useState(false);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  return {
    setup,
    placement,
    ballColors: useAppSelector(selectEditorBallColors),
    profileName: useAppSelector(selectActiveProfile)?.name,
    hasStrokeConstraint: [
      setup.spin,
      setup.speedLevel,
      setup.thicknessEighths,
    ].some(value => value !== null),
    isNudging,
    sheetName,
    toggleNudging: () => setIsNudging(!isNudging),
    openSheet: setSheetName,
    closeSheet: () => setSheetName(null),
    resetBalls() {
      dispatch(resetToBreak());
      placement.selectBall(0);
    },
    openCamera: () => navigation.navigate('CameraAlign'),
    openSolution() {
      placement.selectBall(0);
      navigation.navigate('Solution');
    },
  };
}
