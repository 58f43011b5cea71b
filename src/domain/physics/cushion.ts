import type {PhysicsConstants} from './constants';
import type {BallState, Rail} from './types';

const {sqrt} = Math;

/** The normal speed in m/s at which half of `cushionRestitutionLoss` applies. */
const HALF_LOSS_SPEED = 1;
/** Below this speed in m/s, a rebound against follow spin is under 1 mm long. */
const MIN_REBOUND_SPEED = 0.05;

/**
 * Applies a cushion impact to `ball`, in place: restitution along the normal,
 * and a friction impulse against the slip at the nose. Impulses are per unit mass.
 */
export function resolveCushionImpact(
  ball: BallState,
  rail: Rail,
  constants: PhysicsConstants,
): void {
  // The normal points into the cushion and the tangent is 90° counter-clockwise from it.
  const normalX = rail === 'E' ? 1 : rail === 'W' ? -1 : 0;
  const normalY = rail === 'N' ? 1 : rail === 'S' ? -1 : 0;
  const {vx, vy, rollX, rollY, sideSpin} = ball;
  const normalSpeed = vx * normalX + vy * normalY;
  let tangentSpeed = vy * normalX - vx * normalY;
  let normalRoll = rollX * normalX + rollY * normalY;
  let tangentRoll = rollY * normalX - rollX * normalY;
  let reboundSpeed = 0;

  if (normalSpeed > 0) {
    const sine = constants.cushionContactSine;
    const cosine = sqrt(1 - sine * sine);
    const tangentSlip = tangentSpeed + sideSpin * cosine + tangentRoll * sine;
    const downwardSlip = normalSpeed * sine + normalRoll;
    // The friction limit is an ellipse that is narrower across the nose.
    const scaledDownwardSlip =
      downwardSlip / constants.cushionVerticalFrictionRatio;
    const slipSpeed = sqrt(
      tangentSlip * tangentSlip + scaledDownwardSlip * scaledDownwardSlip,
    );

    const restitution =
      constants.cushionRestitution -
      (constants.cushionRestitutionLoss * normalSpeed) /
        (HALF_LOSS_SPEED + normalSpeed);
    const slidingImpulse =
      constants.cushionFriction * (1 + restitution) * normalSpeed;
    const gripRatio = (2 / 7) * constants.cushionGrip;
    const impulsePerSlip =
      slidingImpulse < gripRatio * slipSpeed
        ? slidingImpulse / slipSpeed
        : gripRatio;
    const tangentImpulse = impulsePerSlip * tangentSlip;
    const upwardImpulse = impulsePerSlip * downwardSlip;

    // The contact is above the centre, so upward friction also pushes the ball away.
    reboundSpeed = restitution * normalSpeed + sine * upwardImpulse;
    tangentSpeed -= tangentImpulse;
    tangentRoll -= 2.5 * sine * tangentImpulse;
    normalRoll -= 2.5 * upwardImpulse;
    ball.sideSpin = sideSpin - 2.5 * cosine * tangentImpulse;
  }

  // Follow spin would return the ball in an infinite series of ever smaller
  // bounces. Their limit is a ball that stays on the cushion.
  if (reboundSpeed < MIN_REBOUND_SPEED && 2 * normalRoll >= 5 * reboundSpeed) {
    reboundSpeed = 0;
    normalRoll = 0;
  }

  ball.vx = -reboundSpeed * normalX - tangentSpeed * normalY;
  ball.vy = tangentSpeed * normalX - reboundSpeed * normalY;
  ball.rollX = normalRoll * normalX - tangentRoll * normalY;
  ball.rollY = tangentRoll * normalX + normalRoll * normalY;
}
