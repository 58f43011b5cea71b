import {
  SET_SIZE,
  type DrillId,
  type StoredDrill,
} from 'domain/drills/catalogue';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {runCommand} from '../../benchmarks/harness/report';
import {DRILL_SKETCHES, getTargetProbabilities} from './drillSketches';
import {findDrillShot} from './findDrillShot';
import {writeContent} from './writeContent';

function generateSystemDrills(systemId: SystemId): StoredDrill[] {
  const drills: StoredDrill[] = [];
  getTargetProbabilities(systemId).forEach((targetProbability, index) => {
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
