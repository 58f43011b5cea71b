/** Standard gravity in m/s². */
export const GRAVITY = 9.81;

/** The properties of one table and its balls. Values without a unit are ratios. */
export interface PhysicsConstants {
  readonly slidingFriction: number;
  readonly rollingFriction: number;
  /** Exponential decay rate of side spin, in 1/s. */
  readonly sideSpinDecayRate: number;
  /** Cushion restitution at a normal speed near zero. */
  readonly cushionRestitution: number;
  /** Loss of cushion restitution at high speed. Half of it applies at 1 m/s. */
  readonly cushionRestitutionLoss: number;
  /** Friction along the cushion. */
  readonly cushionFriction: number;
  /** Friction across the cushion's nose, as a fraction of `cushionFriction`. */
  readonly cushionVerticalFrictionRatio: number;
  /** Sine of the elevation of the cushion contact above the ball's centre. */
  readonly cushionContactSine: number;
  /**
   * Multiplier on the cap of the cushion's friction impulse, 2/7 of the slip
   * speed. Above 1 the rubber springs back and reverses the slip.
   */
  readonly cushionGrip: number;
  readonly ballRestitution: number;
  readonly ballFriction: number;
}

/** The reference table. `npm run fit:constants` produces these values. */
export const STANDARD_CONSTANTS: PhysicsConstants = {
  slidingFriction: 0.201,
  rollingFriction: 0.00512,
  sideSpinDecayRate: 0.0854,
  cushionRestitution: 0.82,
  cushionRestitutionLoss: 0.107,
  cushionFriction: 0.308,
  cushionVerticalFrictionRatio: 0.708,
  cushionContactSine: 0.199,
  cushionGrip: 1.05,
  ballRestitution: 0.957,
  ballFriction: 0.076,
};
