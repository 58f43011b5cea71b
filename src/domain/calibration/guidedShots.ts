import type {TableProfile} from 'domain/records/schemas';
import type {Track} from 'domain/systems/track';

/** A Corner-5 shot with the standard stroke. `arrival` is that of the standard table. */
export interface GuidedShot extends Track {
  readonly aim: number;
}

/** Tracks on which the standard table and the formula agree to 0.1 diamond. */
export const GUIDED_SHOTS: readonly GuidedShot[] = [
  {start: 5, aim: 2, arrival: 3},
  {start: 6, aim: 4, arrival: 2},
  {start: 7, aim: 4, arrival: 3},
];

/** No table makes one guided shot run this many diamonds longer than another. */
const MAX_DEVIATION_SPREAD = 0.75;

/** Returns by how much each guided shot arrived long. */
export function getDeviations(observedArrivals: readonly number[]): number[] {
  return GUIDED_SHOTS.map(
    (shot, index) => observedArrivals[index] - shot.arrival,
  );
}

/** Returns the index of the shot to repeat if no table explains all three arrivals. */
export function findInconsistentShot({
  observedArrivals,
}: Pick<TableProfile, 'observedArrivals'>): number | null {
  if (observedArrivals === null) {
    return null;
  }
  const deviations = getDeviations(observedArrivals);
  const [low, middle, high] = [...deviations].sort(
    (left, right) => left - right,
  );
  if (high - low <= MAX_DEVIATION_SPREAD) {
    return null;
  }
  return deviations.indexOf(high - middle > middle - low ? high : low);
}
