import {
  STANDARD_CONSTANTS,
  type PhysicsConstants,
} from 'domain/physics/constants';
import {CORNER5} from 'domain/systems/corner5';
import {simulateArrival} from 'domain/systems/track';
import {getDeviations, GUIDED_SHOTS} from './guidedShots';
import {fitLeastSquares} from './leastSquares';

export interface TableFit {
  readonly constants: PhysicsConstants;
  /** By how many diamonds the shots arrived longer than `constants` explain, on average. */
  readonly remainder: number;
}

/** The multipliers that are fitted, each with a bound and a prior around 1. */
const MULTIPLIERS = [
  {name: 'cushionGrip', maxChange: 0.3, deviation: 0.2},
  {name: 'cushionFriction', maxChange: 0.3, deviation: 0.1},
  {name: 'cushionRestitution', maxChange: 0.05, deviation: 0.02},
] as const;
/** The standard deviation of a marked arrival, in diamonds. */
const OBSERVATION_DEVIATION = 0.05;
/** The residual in diamonds of a shot that takes other rails. */
const WRONG_RAILS_RESIDUAL = 9;

function simulateGuidedShots(constants: PhysicsConstants): (number | null)[] {
  return GUIDED_SHOTS.map(({start, aim}) =>
    simulateArrival(CORNER5, start, aim, constants),
  );
}

/** Refines `baseConstants` to the three guided arrivals by bounded least squares. */
export function fitTable(
  baseConstants: PhysicsConstants,
  observedArrivals: readonly number[],
): TableFit {
  // Deviations from the standard table cancel the rounding of the expected arrivals.
  const deviations = getDeviations(observedArrivals);
  const targets = simulateGuidedShots(STANDARD_CONSTANTS).map(
    (arrival, index) => (arrival ?? NaN) + deviations[index],
  );
  const createConstants = (changes: readonly number[]): PhysicsConstants => {
    const constants = {...baseConstants};
    MULTIPLIERS.forEach(({name}, index) => {
      constants[name] *= 1 + changes[index];
    });
    return constants;
  };
  const getArrivalResiduals = (changes: readonly number[]): number[] =>
    simulateGuidedShots(createConstants(changes)).map((arrival, index) =>
      arrival === null ? WRONG_RAILS_RESIDUAL : targets[index] - arrival,
    );

  const {parameters} = fitLeastSquares({
    getResiduals: changes => [
      ...getArrivalResiduals(changes).map(
        value => value / OBSERVATION_DEVIATION,
      ),
      ...changes.map((change, index) => change / MULTIPLIERS[index].deviation),
    ],
    initialParameters: MULTIPLIERS.map(() => 0),
    steps: MULTIPLIERS.map(() => 0.005),
    bounds: MULTIPLIERS.map(({maxChange}) => ({
      min: -maxChange,
      max: maxChange,
    })),
    maxIterationCount: 8,
  });
  const residuals = getArrivalResiduals(parameters);
  return {
    constants: createConstants(parameters),
    remainder: residuals.reduce((sum, value) => sum + value) / residuals.length,
  };
}
