/** Standard gravity in m/s². */
export const GRAVITY = 9.81;

/** The properties of one table and its balls. Values without a unit are ratios. */
export interface PhysicsConstants {
  readonly slidingFriction: number;
  readonly rollingFriction: number;
  /** rad/s². */
  readonly sideSpinDeceleration: number;
  /** Cushion restitution extrapolated to a normal speed of zero. */
  readonly cushionRestitution: number;
  /** Loss of cushion restitution per m/s of normal speed. */
  readonly cushionRestitutionSlope: number;
  /** Cushion friction at an incidence of about 45°. */
  readonly cushionFriction: number;
  /** Loss of cushion friction per unit cosine of the angle from the normal. */
  readonly cushionFrictionSlope: number;
  /** Sine of the elevation of the cushion contact above the ball's centre. */
  readonly cushionContactSine: number;
  /** Multiplier on the cap of the cushion's friction impulse, 2/7 of the slip speed. Below 2. */
  readonly cushionGrip: number;
  readonly ballRestitution: number;
  /** Multiplier on the friction curve of clean balls. */
  readonly ballFrictionScale: number;
}

/** The reference table. `npm run fit:constants` produces these values. */
export const STANDARD_CONSTANTS: PhysicsConstants = {
  slidingFriction: 0.196,
  rollingFriction: 0.0045,
  sideSpinDeceleration: 5.5,
  cushionRestitution: 0.89,
  cushionRestitutionSlope: 0.037,
  cushionFriction: 0.264,
  cushionFrictionSlope: 0.05,
  cushionContactSine: 0.187,
  cushionGrip: 1,
  ballRestitution: 0.952,
  ballFrictionScale: 1.7,
};
