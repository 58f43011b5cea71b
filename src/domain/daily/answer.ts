import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import type {RecordData} from 'domain/records/schemas';
import {playShot} from 'domain/solver/playShot';
import type {Shot} from 'domain/solver/types';
import {convertDirectionToAim, isSameRailRoute} from 'domain/systems/aim';
import {convertThicknessToCutAngle} from 'domain/systems/ballFirst';
import type {Aim, BallAim} from 'domain/systems/types';
import {roundToStep} from 'domain/table/numbers';
import {createPuzzlePlan, getPuzzle, type Puzzle} from './puzzle';

export const DIAMOND_TOLERANCE = 0.5;
export const CUT_ANGLE_TOLERANCE_DEG = 3;

/**
 * `point`: the player's shot scores. `close`: it does not, but the aim is within
 * the tolerance. The others are wrong: by the number, by the rail or side, or
 * because the system has no answer.
 */
type AnswerVerdict =
  'point' | 'close' | 'wrongAim' | 'wrongRoute' | 'wrongSystem';

export interface AnswerReview {
  readonly verdict: AnswerVerdict;
  readonly playerShot: Shot;
  /** The answer nearest to the player's aim, or else the puzzle's first. */
  readonly answer: Aim;
  /** In diamonds, or degrees of cut for ball-first. Null if `answer` is on another route. */
  readonly difference: number | null;
}

function getSignedCutAngle({side, value}: BallAim): number {
  return (side === 'left' ? 1 : -1) * convertThicknessToCutAngle(value);
}

/** Returns null for aims by different systems, at different rails or in different directions. */
export function getAimDifference(aim: Aim, answer: Aim): number | null {
  if (aim.systemId === 'ballFirst' || answer.systemId === 'ballFirst') {
    return aim.systemId === 'ballFirst' && answer.systemId === 'ballFirst'
      ? roundToStep(
          Math.abs(getSignedCutAngle(aim) - getSignedCutAngle(answer)),
          0.1,
        )
      : null;
  }
  return aim.systemId === answer.systemId && isSameRailRoute(aim, answer)
    ? roundToStep(Math.abs(aim.value - answer.value), 0.01)
    : null;
}

function findNearestAnswer(
  {answers}: Puzzle,
  aim: Aim,
): Pick<AnswerReview, 'answer' | 'difference'> {
  let answer =
    answers.find(({systemId}) => systemId === aim.systemId) ?? answers[0];
  let difference: number | null = null;
  for (const candidate of answers) {
    const candidateDifference = getAimDifference(aim, candidate);
    if (
      candidateDifference !== null &&
      candidateDifference < (difference ?? Infinity)
    ) {
      answer = candidate;
      difference = candidateDifference;
    }
  }
  return {answer, difference};
}

export function playPuzzleShot(puzzle: Puzzle, aim: Aim): Shot {
  return playShot(puzzle.balls, STANDARD_TABLE, createPuzzlePlan(puzzle, aim));
}

export function reviewAnswer(puzzle: Puzzle, aim: Aim): AnswerReview {
  const playerShot = playPuzzleShot(puzzle, aim);
  const {answer, difference} = findNearestAnswer(puzzle, aim);
  const tolerance =
    aim.systemId === 'ballFirst' ? CUT_ANGLE_TOLERANCE_DEG : DIAMOND_TOLERANCE;

  function getVerdict(): AnswerVerdict {
    if (playerShot.outcome === 'point') {
      return 'point';
    }
    if (answer.systemId !== aim.systemId) {
      return 'wrongSystem';
    }
    if (difference === null) {
      return 'wrongRoute';
    }
    if (difference <= tolerance) {
      return 'close';
    }
    const isOtherSide =
      'side' in aim && 'side' in answer && aim.side !== answer.side;
    return isOtherSide ? 'wrongRoute' : 'wrongAim';
  }

  return {verdict: getVerdict(), playerShot, answer, difference};
}

export function createEntry(date: string, aim: Aim): RecordData<'dailyEntry'> {
  const {verdict, playerShot} = reviewAnswer(getPuzzle(date), aim);
  return {
    date,
    systemId: aim.systemId,
    answer: roundToStep(playerShot.displayedAim, 0.01),
    directionRad: playerShot.stroke.directionRad,
    correct: verdict === 'point' || verdict === 'close',
  };
}

/** Returns null for an entry whose direction is not an aim of its system. */
export function reviewEntry(
  puzzle: Puzzle,
  {systemId, directionRad}: RecordData<'dailyEntry'>,
): AnswerReview | null {
  const aim = convertDirectionToAim(puzzle.balls, systemId, directionRad);
  return aim && reviewAnswer(puzzle, aim);
}
