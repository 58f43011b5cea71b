import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  addPoint,
  endTurn,
  undoAction,
  type LiveGame,
} from 'domain/liveGame/liveGame';

interface LiveGameState {
  /** The game in progress. It is stored on this device and not synced. */
  game: LiveGame | null;
}

const initialState: LiveGameState = {game: null};

function createGameReducer(
  updateGame: (game: LiveGame) => LiveGame,
): (state: LiveGameState) => void {
  return state => {
    state.game = state.game && updateGame(state.game);
  };
}

export const liveGameSlice = createSlice({
  name: 'liveGame',
  initialState,
  reducers: {
    startLiveGame(state, action: PayloadAction<LiveGame>) {
      state.game = action.payload;
    },
    addLivePoint: createGameReducer(addPoint),
    endLiveTurn: createGameReducer(endTurn),
    undoLiveAction: createGameReducer(undoAction),
    clearLiveGame(state) {
      state.game = null;
    },
  },
  selectors: {selectLiveGame: state => state.game},
});

export const {
  startLiveGame,
  addLivePoint,
  endLiveTurn,
  undoLiveAction,
  clearLiveGame,
} = liveGameSlice.actions;
export const {selectLiveGame} = liveGameSlice.selectors;
