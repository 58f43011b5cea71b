import {
  SET_SIZE,
  type DrillId,
  type StoredDrill,
} from 'domain/drills/catalogue';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {runCommand} from '../../benchmarks/harness/report';
import {DRILL_SKETCHES} from './drillSketches';
import {findDrillShot} from './findDrillShot';
import {writeContent} from './writeContent';

/** The success probabilities to aim for in drills 1 to 8 of each system. */
const TARGET_PROBABILITIES = [0.85, 0.68, 0.52, 0.42, 0.3, 0.72, 0.47, 0.28];

function generateSystemDrills(systemId: SystemId): StoredDrill[] {
  const drills: StoredDrill[] = [];
  TARGET_PROBABILITIES.forEach((targetProbability, index) => {
    const id = `${systemId}-${index + 1}` as DrillId;
    const sketch = DRILL_SKETCHES[id];
    const previousInSet = index < SET_SIZE ? drills[index - 1] : undefined;
    const shot = findDrillShot(
      systemId,
      sketch,
      targetProbability,
      previousInSet?.successProbability ?? 1,
    );
    if (!shot) {
      throw new Error(
        `No shot near the sketch of ${id} has the level of probability ${targetProbability}`,
      );
    }
    drills.push({id, missType: sketch.missType, ...shot});
  });
  return drills;
}

runCommand(() =>
  writeContent('drills/drills.json', SYSTEM_IDS.flatMap(generateSystemDrills)),
);
