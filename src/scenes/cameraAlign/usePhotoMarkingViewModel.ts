import {useMemo, useRef, useState} from 'react';
import {selectActiveProfile} from 'data/editor/selectors';
import {
  loadLayout,
  selectIsViewTurned,
  selectSetup,
  updateSetup,
} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {saveRecord} from 'data/records/thunks';
import {
  alignTaps,
  replaceTap,
  TAP_COUNT,
  type Alignment,
} from 'domain/camera/alignTaps';
import {
  convertFromCornerPoints,
  convertToCornerPoints,
  CORNER_COUNT,
} from 'domain/camera/corners';
import type {PhotoSize} from 'domain/camera/photoSize';
import type {ShotSetup} from 'domain/records/schemas';
import {getBallColors} from 'domain/table/ballColors';
import type {Point} from 'domain/table/coordinates';
import {useAppNavigation} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {TAPPED_BALL_COLORS} from './tapColors';

export interface PhotoMarkingViewModel {
  /** In photo pixels: the corners, then the balls. */
  taps: readonly Point[];
  alignment: Alignment;
  /** The tap that the next touch places or corrects. Null when all are usable. */
  nextIndex: number | null;
  /** True while the taps are the profile's last corners, unchanged. */
  isShowingSavedCorners: boolean;
  isViewTurned: boolean;
  cueColor: ShotSetup['cueColor'];
  setCueColor(color: ShotSetup['cueColor']): void;
  placeTap(tapIndex: number, pixel: Point): void;
  undoTap(): void;
  rotateGrid(): void;
  fillEditor(): void;
}

export function usePhotoMarkingViewModel(
  size: PhotoSize,
): PhotoMarkingViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const profile = useAppSelector(selectActiveProfile);
  const setup = useAppSelector(selectSetup);
  const isViewTurned = useAppSelector(selectIsViewTurned);
  const [savedCorners] = useState(
    () =>
      profile?.cornerPoints &&
      convertFromCornerPoints(profile.cornerPoints, size),
  );
  const [history, setHistory] = useState(
    savedCorners ? [[], savedCorners] : [[]],
  );
  // The end nearest to the player is at the bottom of the editor in either view.
  const [quarterTurnCount, setQuarterTurnCount] = useState(
    isViewTurned ? 2 : 0,
  );
  const [cueColor, setCueColor] = useState(setup.cueColor);
  const hasFilledEditor = useRef(false);

  const taps = history[history.length - 1];
  const alignment = useMemo(
    () => alignTaps(taps, size, quarterTurnCount),
    [taps, size, quarterTurnCount],
  );

  function fillEditor(): void {
    const {balls} = alignment;
    if (!balls || hasFilledEditor.current) {
      return;
    }
    hasFilledEditor.current = true;
    const [cue, first, second] = getBallColors({...setup, cueColor}).map(
      color => balls[TAPPED_BALL_COLORS.indexOf(color)],
    );
    dispatch(updateSetup({cueColor}));
    dispatch(loadLayout([cue, first, second]));
    if (profile) {
      const cornerPoints = convertToCornerPoints(
        taps.slice(0, CORNER_COUNT),
        size,
      );
      dispatch(saveRecord('tableProfile', {...profile, cornerPoints}));
    }
    haptics.trigger('success');
    navigation.popTo('Tabs', {screen: 'Solve'});
  }

  return {
    taps,
    alignment,
    nextIndex:
      alignment.problem?.tapIndex ??
      (taps.length < TAP_COUNT ? taps.length : null),
    isShowingSavedCorners: taps === savedCorners,
    isViewTurned,
    cueColor,
    setCueColor,
    placeTap(tapIndex, pixel) {
      haptics.trigger('selection');
      setHistory(steps => [
        ...steps,
        replaceTap(steps[steps.length - 1], tapIndex, pixel),
      ]);
    },
    undoTap: () =>
      setHistory(steps => steps.slice(0, Math.max(1, steps.length - 1))),
    rotateGrid: () => setQuarterTurnCount(count => count + 1),
    fillEditor,
  };
}
