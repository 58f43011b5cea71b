import {getScoreboard, type LiveGame} from 'domain/liveGame/liveGame';
import {LIMITS} from 'domain/records/limits';
import type {Game, RecordData} from 'domain/records/schemas';
import {parseDecimal} from 'i18n/parseDecimal';

/** The typed text of each field. final-form removes the key of an emptied one. */
export interface GameValues {
  date: string;
  opponent?: string;
  points?: string;
  innings?: string;
  highRun?: string;
  opponentPoints?: string;
  linkedDrillIds: string[];
}

export const POINTS_RULE = {min: 0, max: LIMITS.maxPoints, isInteger: true};
export const INNINGS_RULE = {min: 1, max: LIMITS.maxInnings, isInteger: true};

export function convertGameToValues(
  game: Omit<Game, 'id' | 'createdAt'>,
): GameValues {
  return {
    date: game.date,
    opponent: game.opponent || undefined,
    points: String(game.points),
    innings: String(game.innings),
    highRun: game.highRun?.toString(),
    opponentPoints: game.opponentPoints?.toString(),
    linkedDrillIds: game.linkedDrillIds,
  };
}

export function convertLiveGameToValues(game: LiveGame): GameValues {
  const {player, opponent} = getScoreboard(game).scores;
  return convertGameToValues({
    date: game.date,
    opponent: game.opponent,
    points: player.points,
    // The opponent can run out before the player's first inning.
    innings: Math.max(INNINGS_RULE.min, player.innings),
    highRun: player.highRun,
    opponentPoints: opponent.points,
    linkedDrillIds: [],
  });
}

/** `values` must have passed validation. */
export function convertValuesToGame(
  values: GameValues,
  createdAt: string,
): RecordData<'game'> {
  return {
    date: values.date,
    opponent: (values.opponent ?? '').trim(),
    points: parseDecimal(values.points!)!,
    innings: parseDecimal(values.innings!)!,
    highRun: parseDecimal(values.highRun ?? ''),
    opponentPoints: parseDecimal(values.opponentPoints ?? ''),
    linkedDrillIds: values.linkedDrillIds,
    createdAt,
  };
}
