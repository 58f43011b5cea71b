import {
  STANDARD_CONSTANTS,
  type PhysicsConstants,
} from 'domain/physics/constants';
import type {SystemId} from 'domain/systems/systemIds';
import {roundToStep} from 'domain/table/numbers';
import {listReferenceShots, type ReferenceShot} from './referenceShots';

const OFFSET_STEP = 0.05;
/** The change of aim over which a shot's sensitivity is measured. */
const PROBE_OFFSET = 0.1;

/** Returns the change of aim that restores the standard table's arrival, by one secant step. */
function getRestoringOffset(
  playShot: ReferenceShot,
  constants: PhysicsConstants,
): number | null {
  const expected = playShot(0, STANDARD_CONSTANTS);
  const actual = playShot(0, constants);
  const probed = playShot(PROBE_OFFSET, constants);
  return expected === null || actual === null || probed === null
    ? null
    : (PROBE_OFFSET * (expected - actual)) / (probed - actual);
}

/** Returns the mean change of aim that restores a system's reference shots on a table. */
export function computeSystemOffset(
  systemId: SystemId,
  constants: PhysicsConstants,
): number {
  const offsets = listReferenceShots(systemId).flatMap(
    playShot => getRestoringOffset(playShot, constants) ?? [],
  );
  const mean = offsets.reduce(
    (sum, offset) => sum + offset / offsets.length,
    0,
  );
  return roundToStep(mean, OFFSET_STEP);
}
