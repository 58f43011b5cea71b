import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {listAimGroups} from 'domain/daily/aimOptions';
import {DIAMOND_TOLERANCE, getAimDifference} from 'domain/daily/answer';
import {
  createPuzzlePlan,
  type Puzzle,
  type StoredPuzzle,
} from 'domain/daily/puzzle';
import {playShot} from 'domain/solver/playShot';
import {solveSystem} from 'domain/solver/solve';
import type {Shot} from 'domain/solver/types';
import {convertAimToDirection, FINE_AIM_STEP} from 'domain/systems/aim';
import {BALL_FIRST} from 'domain/systems/ballFirst';
import {readSystem} from 'domain/systems/readSystem';
import {SYSTEMS} from 'domain/systems/registry';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import type {Aim, RailSystemId} from 'domain/systems/types';
import {getDistance, type BallLayout} from 'domain/table/coordinates';
import {BALL_DIAMETER, DIAMOND_SPACING} from 'domain/table/dimensions';
import {isWithinRange} from 'domain/table/numbers';
import {clampToTable} from 'domain/table/placement';
import {createRandom} from 'testing/random';
import {generateGamePositions} from './gamePositions';
import {
  getSuccessProbability,
  isSystemPoint,
  listFormulaAims,
} from './verifyShot';
import {writeContent} from './writeContent';

const SEED = 20270111;
/** A round has every system once, and ball-first twice, in a shuffled order. */
const ROUND_SYSTEM_IDS: readonly SystemId[] = [...SYSTEM_IDS, 'ballFirst'];
const ROUND_COUNT = 42;
const MIN_BALL_FIRST_PROBABILITY = 0.55;
const MIN_RAIL_PROBABILITY = 0.3;
const MIN_CROSS_TABLE_PROBABILITY = 0.15;
const NATURAL_EIGHTHS = {min: 2, max: 5};
const MAX_RAIL_COUNT = 4;
/** A player reads the arrival from two balls that are at most this far apart. */
const MAX_PAIR_DISTANCE = DIAMOND_SPACING;
/** A scoring window below this success probability is an accident, not an answer. */
const MIN_ANSWER_PROBABILITY = 0.1;

type PuzzleSetup = Omit<Puzzle, 'answers'>;

/** Returns true if the balls are clear of the cushions and can be told apart on a phone. */
function isReadable([cue, first, second]: BallLayout): boolean {
  return (
    [cue, first, second].every(
      ball => getDistance(ball, clampToTable(ball)) === 0,
    ) &&
    getDistance(first, second) > 1.4 * BALL_DIAMETER &&
    getDistance(cue, first) > DIAMOND_SPACING &&
    getDistance(cue, second) > DIAMOND_SPACING
  );
}

function solveBallFirst(balls: BallLayout): Shot | null {
  const {status, shot} = solveSystem(
    {balls, table: STANDARD_TABLE},
    'ballFirst',
  );
  return status === 'scores' ? shot : null;
}

/** Returns the aim of a named route that takes a whole eighth of the ball and no draw. */
function findBallFirstAim(balls: BallLayout): Aim | null {
  const shot = solveBallFirst(balls);
  const isNatural =
    shot?.hit?.isWholeEighth &&
    isWithinRange(shot.hit.eighths, NATURAL_EIGHTHS) &&
    shot.family !== null &&
    shot.rails.length <= MAX_RAIL_COUNT &&
    shot.plan.setting.verticalTips >= 0 &&
    getSuccessProbability(balls, shot.plan) >= MIN_BALL_FIRST_PROBABILITY;
  return isNatural ? shot.plan.aim : null;
}

function isSelectable(balls: BallLayout, aim: Aim): boolean {
  return listAimGroups(balls, aim.systemId).some(({aims}) =>
    aims.some(option => getAimDifference(option, aim) === 0),
  );
}

/** Returns the formula's result, if it is in range and scores with the standard stroke. */
function findFormulaAim(balls: BallLayout, systemId: RailSystemId): Aim | null {
  const {family, rails, standardSetting} = SYSTEMS[systemId];
  if (
    family === 'railFirst' &&
    getDistance(balls[1], balls[2]) > MAX_PAIR_DISTANCE
  ) {
    return null;
  }
  const minProbability =
    systemId === 'crossTable'
      ? MIN_CROSS_TABLE_PROBABILITY
      : MIN_RAIL_PROBABILITY;
  const isAnswer = (aim: Aim): boolean => {
    const plan = createPuzzlePlan({ballFirstSetting: standardSetting}, aim);
    if (!isSystemPoint(balls, plan) || !isSelectable(balls, aim)) {
      return false;
    }
    const shot = playShot(balls, STANDARD_TABLE, plan);
    return (
      shot.leadingRailCount === rails.length &&
      shot.rails.length <= MAX_RAIL_COUNT &&
      getSuccessProbability(balls, plan) >= minProbability
    );
  };
  return (
    readSystem(balls, systemId)
      .flatMap(({aim, isInRange}) => (isInRange ? listFormulaAims(aim) : []))
      .find(isAnswer) ?? null
  );
}

/** Returns the runs of consecutive aims that score by `systemId`. */
function listScoringWindows(setup: PuzzleSetup, systemId: SystemId): Aim[][] {
  const windows: Aim[][] = [];
  for (const {aims} of listAimGroups(setup.balls, systemId, FINE_AIM_STEP)) {
    windows.push([]);
    for (const aim of aims) {
      if (isSystemPoint(setup.balls, createPuzzlePlan(setup, aim))) {
        windows[windows.length - 1].push(aim);
      } else {
        windows.push([]);
      }
    }
  }
  return windows.filter(aims => aims.length > 0);
}

/** Returns true for ball-first, and for a rail aim that an in-range formula leads to. */
function isAimInRange(balls: BallLayout, aim: Aim): boolean {
  return (
    aim.systemId === 'ballFirst' ||
    readSystem(balls, aim.systemId).some(
      reading =>
        reading.isInRange &&
        (getAimDifference(aim, reading.aim) ?? Infinity) <= DIAMOND_TOLERANCE,
    )
  );
}

/** Returns the middle of every scoring window except that of `featuredAim`. */
function listOtherAnswers(setup: PuzzleSetup, featuredAim: Aim): Aim[] {
  return SYSTEM_IDS.flatMap(id => listScoringWindows(setup, id))
    .filter(aims => aims.every(aim => getAimDifference(aim, featuredAim) !== 0))
    .map(aims => aims[Math.floor(aims.length / 2)])
    .filter(aim => isAimInRange(setup.balls, aim))
    .map(aim => ({
      aim,
      probability: getSuccessProbability(
        setup.balls,
        createPuzzlePlan(setup, aim),
      ),
    }))
    .filter(({probability}) => probability >= MIN_ANSWER_PROBABILITY)
    .sort((first, second) => second.probability - first.probability)
    .map(({aim}) => aim);
}

function createStoredPuzzle(balls: BallLayout, featuredAim: Aim): StoredPuzzle {
  const ballFirstSetting =
    solveBallFirst(balls)?.plan.setting ?? BALL_FIRST.standardSetting;
  const aims = [
    featuredAim,
    ...listOtherAnswers({balls, ballFirstSetting}, featuredAim),
  ];
  return {
    balls,
    ballFirstSetting,
    answers: aims.map(aim => [aim.systemId, convertAimToDirection(balls, aim)]),
  };
}

function findPuzzle(
  positions: Iterator<BallLayout, never>,
  systemId: SystemId,
): StoredPuzzle {
  for (;;) {
    const balls = positions.next().value;
    if (isReadable(balls)) {
      const aim =
        systemId === 'ballFirst'
          ? findBallFirstAim(balls)
          : findFormulaAim(balls, systemId);
      if (aim) {
        return createStoredPuzzle(balls, aim);
      }
    }
  }
}

function generatePuzzles(): StoredPuzzle[] {
  const getRandom = createRandom(SEED);
  const positions = generateGamePositions(getRandom);
  return Array.from({length: ROUND_COUNT}).flatMap(() =>
    ROUND_SYSTEM_IDS.map(systemId => ({systemId, sortKey: getRandom()}))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({systemId}) => findPuzzle(positions, systemId)),
  );
}

writeContent('daily/puzzles.json', generatePuzzles());
