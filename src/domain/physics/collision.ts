import type {PhysicsConstants} from './constants';
import type {BallState} from './types';

const {sqrt} = Math;

/**
 * In m/s. A ball that pushes another does so in a finite series of impacts
 * only if each impact separates them at a positive speed.
 */
const MIN_SEPARATION_SPEED = 0.002;

/**
 * Applies the impact of two touching balls, in place: restitution along the
 * line of centres, and a friction impulse against the slip at the contact.
 * Impulses are per unit mass.
 */
export function resolveBallImpact(
  ball: BallState,
  other: BallState,
  constants: PhysicsConstants,
): void {
  const dx = other.x - ball.x;
  const dy = other.y - ball.y;
  const distance = sqrt(dx * dx + dy * dy);
  const normalX = dx / distance;
  const normalY = dy / distance;
  const relativeVx = ball.vx - other.vx;
  const relativeVy = ball.vy - other.vy;

  const closingSpeed = relativeVx * normalX + relativeVy * normalY;
  const reboundSpeed = constants.ballRestitution * closingSpeed;
  const separationSpeed =
    reboundSpeed > MIN_SEPARATION_SPEED ? reboundSpeed : MIN_SEPARATION_SPEED;
  const normalImpulse = (closingSpeed + separationSpeed) / 2;

  const tangentSlip =
    relativeVy * normalX -
    relativeVx * normalY +
    ball.sideSpin +
    other.sideSpin;
  const downwardSlip =
    (ball.rollX + other.rollX) * normalX + (ball.rollY + other.rollY) * normalY;
  const slipSpeed = sqrt(
    tangentSlip * tangentSlip + downwardSlip * downwardSlip,
  );
  const slidingImpulse = constants.ballFriction * normalImpulse;
  // An impulse of 1/7 of the slip speed stops the slip.
  const impulsePerSlip =
    7 * slidingImpulse < slipSpeed ? slidingImpulse / slipSpeed : 1 / 7;
  const tangentImpulse = impulsePerSlip * tangentSlip;

  const impulseX = normalImpulse * normalX - tangentImpulse * normalY;
  const impulseY = normalImpulse * normalY + tangentImpulse * normalX;
  ball.vx -= impulseX;
  ball.vy -= impulseY;
  other.vx += impulseX;
  other.vy += impulseY;

  const sideSpinLoss = 2.5 * tangentImpulse;
  const rollLoss = 2.5 * impulsePerSlip * downwardSlip;
  ball.sideSpin -= sideSpinLoss;
  other.sideSpin -= sideSpinLoss;
  ball.rollX -= rollLoss * normalX;
  ball.rollY -= rollLoss * normalY;
  other.rollX -= rollLoss * normalX;
  other.rollY -= rollLoss * normalY;
}
