import {ATTEMPT, GAME} from './recordFixtures';

let nextId = 0;

export function createGame(fields = {}) {
  return {...GAME, id: `game-${nextId++}`, ...fields};
}

export function createAttempts(count, fields = {}) {
  return Array.from({length: count}, () => ({
    ...ATTEMPT,
    id: `attempt-${nextId++}`,
    ...fields,
  }));
}

export function createDrillResult(fields = {}) {
  return {
    id: `result-${nextId++}`,
    drillId: 'corner5-1',
    systemId: 'corner5',
    date: ATTEMPT.date,
    made: 7,
    missTypes: ['short', 'short', 'long'],
    star: 'silver',
    ...fields,
  };
}

export const MADE = {made: true, missType: null};
