import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shotSetupSchema, type ShotSetup} from 'domain/records/schemas';
import {convertToStoredLayout, type BallLayout} from 'domain/table/coordinates';
import {BREAK_LAYOUT} from 'domain/table/placement';

/** The built-in table. It has no record, and stands in for a deleted profile. */
export const STANDARD_PROFILE_ID = 'standard';

export const NO_CONSTRAINTS = {
  systemId: null,
  spin: null,
  speedLevel: null,
  thicknessEighths: null,
};

interface EditorState {
  setup: ShotSetup;
  /** The saved position that the balls still match. */
  positionId: string | null;
  isViewTurned: boolean;
}

const BREAK_SETUP = {
  ...convertToStoredLayout(BREAK_LAYOUT),
  isRedFirst: true,
  ...NO_CONSTRAINTS,
};

const initialState: EditorState = {
  setup: {
    ...BREAK_SETUP,
    cueColor: 'white',
    tableProfileId: STANDARD_PROFILE_ID,
  },
  positionId: null,
  isViewTurned: false,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    placeBalls(state, {payload: balls}: PayloadAction<BallLayout>) {
      Object.assign(state.setup, convertToStoredLayout(balls));
      state.positionId = null;
    },
    /** Replaces the balls and every constraint, as for an example. */
    loadLayout(state, {payload: balls}: PayloadAction<BallLayout>) {
      Object.assign(state.setup, convertToStoredLayout(balls), NO_CONSTRAINTS);
      state.positionId = null;
    },
    loadPosition(
      state,
      {payload: position}: PayloadAction<ShotSetup & {id: string}>,
    ) {
      state.setup = shotSetupSchema.parse(position);
      state.positionId = position.id;
    },
    linkPosition(state, {payload: positionId}: PayloadAction<string>) {
      state.positionId = positionId;
    },
    resetToBreak(state) {
      Object.assign(state.setup, BREAK_SETUP);
      state.positionId = null;
    },
    updateSetup(
      state,
      {payload}: PayloadAction<Partial<Omit<ShotSetup, 'cue' | 'ob1' | 'ob2'>>>,
    ) {
      Object.assign(state.setup, payload);
    },
    /** Changes which ball is hit first. Both balls stay where they are. */
    swapBallOrder({setup}) {
      [setup.ob1, setup.ob2] = [setup.ob2, setup.ob1];
      setup.isRedFirst = !setup.isRedFirst;
    },
    turnView(state) {
      state.isViewTurned = !state.isViewTurned;
    },
  },
  selectors: {
    selectSetup: state => state.setup,
    selectEditorPositionId: state => state.positionId,
    selectIsViewTurned: state => state.isViewTurned,
  },
});

export const {
  placeBalls,
  loadLayout,
  loadPosition,
  linkPosition,
  resetToBreak,
  updateSetup,
  swapBallOrder,
  turnView,
} = editorSlice.actions;
export const {selectSetup, selectEditorPositionId, selectIsViewTurned} =
  editorSlice.selectors;
