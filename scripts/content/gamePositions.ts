import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {recordShot} from 'domain/physics/simulateShot';
import {getPositionAt} from 'domain/physics/trajectory';
import {getHitDirection} from 'domain/systems/ballFirst';
import {createStroke} from 'domain/systems/strokeSetting';
import type {BallLayout, Point} from 'domain/table/coordinates';
import {roundToStep} from 'domain/table/numbers';
import {BREAK_LAYOUT, separateBalls} from 'domain/table/placement';

const MILLIMETRE = 0.001;
const TURNS_PER_GAME = 60;

/** Plays a plausible ball-first stroke and returns the next player's position. */
function playTurn(balls: BallLayout, getRandom: () => number): BallLayout {
  const directionRad = getHitDirection(
    balls[0],
    balls[getRandom() < 0.5 ? 1 : 2],
    getRandom() < 0.5 ? 'left' : 'right',
    0.15 + 0.55 * getRandom(),
  );
  const stroke = createStroke(directionRad, {
    speedLevel: 1.5 + 2 * getRandom(),
    sideTips: 5 * getRandom() - 2.5,
    verticalTips: 2 * getRandom(),
  });
  const shot = recordShot(balls, stroke, STANDARD_CONSTANTS, {until: 'rest'});
  const getRestPoint = (ballIndex: number): Point => {
    const {x, y} = getPositionAt(shot, ballIndex, shot.duration);
    return {x: roundToStep(x, MILLIMETRE), y: roundToStep(y, MILLIMETRE)};
  };
  return [getRestPoint(1), getRestPoint(0), getRestPoint(2)];
}

/** Yields, without end, the positions of simulated games from the break. */
export function* generateGamePositions(
  getRandom: () => number,
): Generator<BallLayout, never> {
  for (;;) {
    let balls = BREAK_LAYOUT;
    for (let turn = 0; turn < TURNS_PER_GAME; turn++) {
      balls = playTurn(separateBalls(balls), getRandom);
      yield balls;
    }
  }
}
