import {getAverage} from 'domain/progress/average';
import {LIMITS} from 'domain/records/limits';

export const SIDES = ['player', 'opponent'] as const;
export type Side = (typeof SIDES)[number];

interface LiveGameSetup {
  opponent: string;
  /** Points to reach. Null is an open-ended game. */
  targets: Record<Side, number | null>;
  /** The side that takes the break, with the white ball. */
  firstSide: Side;
}

export interface LiveGame extends LiveGameSetup {
  /** The local `yyyy-mm-dd` date on which the game started. */
  date: string;
  /** Points of each turn, sides alternating. The last one is in progress. */
  runs: number[];
}

export interface SideScore {
  points: number;
  /** The turn in progress counts once it has a point. */
  innings: number;
  highRun: number;
  average: number | null;
  hasReachedTarget: boolean;
}

export interface Scoreboard {
  scores: Record<Side, SideScore>;
  activeSide: Side;
  /** Starts at 1, and advances when both sides have played. */
  inning: number;
  currentRun: number;
  canAddPoint: boolean;
  canEndTurn: boolean;
  canUndo: boolean;
}

function getOtherSide(side: Side): Side {
  return side === 'player' ? 'opponent' : 'player';
}

function getTurnSide(game: LiveGame, turnIndex: number): Side {
  return turnIndex % 2 === 0 ? game.firstSide : getOtherSide(game.firstSide);
}

/** Returns the points of each inning that `side` has played. */
export function listRuns(game: LiveGame, side: Side): number[] {
  return game.runs.filter(
    (run, turnIndex) =>
      getTurnSide(game, turnIndex) === side &&
      (run > 0 || turnIndex < game.runs.length - 1),
  );
}

function getSideScore(game: LiveGame, side: Side): SideScore {
  const runs = listRuns(game, side);
  const points = runs.reduce((sum, run) => sum + run, 0);
  return {
    points,
    innings: runs.length,
    highRun: Math.max(0, ...runs),
    average: getAverage(points, runs.length),
    hasReachedTarget: points >= (game.targets[side] ?? Infinity),
  };
}

export function getScoreboard(game: LiveGame): Scoreboard {
  const turnIndex = game.runs.length - 1;
  const activeSide = getTurnSide(game, turnIndex);
  const currentRun = game.runs[turnIndex];
  const scores = {
    player: getSideScore(game, 'player'),
    opponent: getSideScore(game, 'opponent'),
  };
  const activeScore = scores[activeSide];
  return {
    scores,
    activeSide,
    inning: Math.floor(turnIndex / 2) + 1,
    currentRun,
    canAddPoint:
      !activeScore.hasReachedTarget && activeScore.points < LIMITS.maxPoints,
    // After the first side reaches its target, the second may still equalise.
    canEndTurn:
      game.runs.length < 2 * LIMITS.maxInnings &&
      (activeSide === game.firstSide ||
        !SIDES.some(side => scores[side].hasReachedTarget)),
    canUndo: turnIndex > 0 || currentRun > 0,
  };
}

export function createLiveGame(setup: LiveGameSetup, date: string): LiveGame {
  return {...setup, date, runs: [0]};
}

function replaceCurrentRun(game: LiveGame, run: number): LiveGame {
  return {...game, runs: [...game.runs.slice(0, -1), run]};
}

export function addPoint(game: LiveGame): LiveGame {
  const {canAddPoint, currentRun} = getScoreboard(game);
  return canAddPoint ? replaceCurrentRun(game, currentRun + 1) : game;
}

export function endTurn(game: LiveGame): LiveGame {
  return getScoreboard(game).canEndTurn
    ? {...game, runs: [...game.runs, 0]}
    : game;
}

/** Reverts the latest point or end of turn. */
export function undoAction(game: LiveGame): LiveGame {
  const {canUndo, currentRun} = getScoreboard(game);
  if (!canUndo) {
    return game;
  }
  return currentRun > 0
    ? replaceCurrentRun(game, currentRun - 1)
    : {...game, runs: game.runs.slice(0, -1)};
}
