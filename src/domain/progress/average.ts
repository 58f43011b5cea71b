import type {Game} from 'domain/records/schemas';
import {roundToStep, type Range} from 'domain/table/numbers';
import {compareStrings} from './ordering';

const AVERAGE_WINDOW_SIZE = 10;

export interface GameSummary {
  gameCount: number;
  average: number | null;
  bestAverage: number | null;
  highRun: number | null;
}

export interface PracticeComparison {
  linked: GameSummary;
  unlinked: GameSummary;
}

/** Returns points per inning to three decimals, or null without an inning. */
export function getAverage(points: number, innings: number): number | null {
  return innings === 0 ? null : roundToStep(points / innings, 0.001);
}

/** Returns a copy, oldest first, in the same order on every device. */
export function sortGames(games: readonly Game[]): Game[] {
  return games.slice().sort((first, second) => {
    if (first.date !== second.date) {
      return first.date < second.date ? -1 : 1;
    }
    return (
      compareStrings(first.createdAt, second.createdAt) ||
      compareStrings(first.id, second.id)
    );
  });
}

/** Returns the average of the last 10 among the first `gameCount` of `sortedGames`. */
export function getRollingAverage(
  sortedGames: readonly Game[],
  gameCount = sortedGames.length,
): number | null {
  let points = 0;
  let innings = 0;
  const startIndex = Math.max(0, gameCount - AVERAGE_WINDOW_SIZE);
  for (let index = startIndex; index < gameCount; index++) {
    points += sortedGames[index].points;
    innings += sortedGames[index].innings;
  }
  return getAverage(points, innings);
}

export function summarizeGames(games: readonly Game[]): GameSummary {
  let points = 0;
  let innings = 0;
  let bestGame: Game | undefined;
  let highRun: number | null = null;
  for (const game of games) {
    points += game.points;
    innings += game.innings;
    if (
      !bestGame ||
      game.points / game.innings > bestGame.points / bestGame.innings
    ) {
      bestGame = game;
    }
    if (game.highRun !== null && (highRun === null || game.highRun > highRun)) {
      highRun = game.highRun;
    }
  }
  return {
    gameCount: games.length,
    average: getAverage(points, innings),
    bestAverage: bestGame
      ? getAverage(bestGame.points, bestGame.innings)
      : null,
    highRun,
  };
}

export function comparePractice(games: readonly Game[]): PracticeComparison {
  return {
    linked: summarizeGames(
      games.filter(game => game.linkedDrillIds.length > 0),
    ),
    unlinked: summarizeGames(
      games.filter(game => game.linkedDrillIds.length === 0),
    ),
  };
}

/** Returns the high runs that a game of `points` in `innings` can have. */
export function getHighRunRange(points: number, innings: number): Range {
  return {min: Math.ceil(points / innings), max: points};
}
