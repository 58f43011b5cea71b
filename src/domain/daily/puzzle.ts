import {orientAim, orientLayout} from 'domain/solver/orientPlan';
import type {ShotPlan} from 'domain/solver/types';
import {convertDirectionToAim} from 'domain/systems/aim';
import {SYSTEMS} from 'domain/systems/registry';
import {orientSetting, type StrokeSetting} from 'domain/systems/strokeSetting';
import type {SystemId} from 'domain/systems/systemIds';
import type {Aim} from 'domain/systems/types';
import type {BallLayout} from 'domain/table/coordinates';
import {ORIENTATIONS, type Orientation} from 'domain/table/orientation';
import storedPuzzles from './puzzles.json';
import {convertDateToDayNumber} from './utcDate';

/** An element of `puzzles.json`, which `npm run generate:puzzles` writes. */
export interface StoredPuzzle {
  readonly balls: BallLayout;
  readonly ballFirstSetting: StrokeSetting;
  /** Each answer's system and direction in radians. */
  readonly answers: readonly (readonly [SystemId, number])[];
}

export interface Puzzle {
  readonly balls: BallLayout;
  /** Every other system uses its standard stroke. */
  readonly ballFirstSetting: StrokeSetting;
  /** The aims that score. The first is the one that the puzzle was chosen for. */
  readonly answers: readonly Aim[];
}

export const PUZZLE_BANK = storedPuzzles as unknown as readonly StoredPuzzle[];

export function createPuzzle(
  {balls, ballFirstSetting, answers}: StoredPuzzle,
  orientation: Orientation,
): Puzzle {
  return {
    balls: orientLayout(balls, orientation),
    ballFirstSetting: orientSetting(ballFirstSetting, orientation),
    answers: answers.flatMap(([systemId, directionRad]) => {
      const aim = convertDirectionToAim(balls, systemId, directionRad);
      return aim ? orientAim(aim, orientation) : [];
    }),
  };
}

/** Returns the remainder in [0, divisor), also for a date before 1970. */
function getModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/**
 * Returns the puzzle of a UTC date. Only integers take part in the selection,
 * and each pass through the bank shows a position in its next orientation.
 */
export function getPuzzle(date: string): Puzzle {
  const dayNumber = convertDateToDayNumber(date);
  const index = getModulo(dayNumber, PUZZLE_BANK.length);
  const passNumber = (dayNumber - index) / PUZZLE_BANK.length;
  return createPuzzle(
    PUZZLE_BANK[index],
    ORIENTATIONS[getModulo(index + passNumber, ORIENTATIONS.length)],
  );
}

/** Returns `aim` with the puzzle's fixed stroke for its system. */
export function createPuzzlePlan(
  {ballFirstSetting}: Pick<Puzzle, 'ballFirstSetting'>,
  aim: Aim,
): ShotPlan {
  return {
    aim,
    setting:
      aim.systemId === 'ballFirst'
        ? ballFirstSetting
        : orientSetting(SYSTEMS[aim.systemId].standardSetting, aim.orientation),
  };
}
