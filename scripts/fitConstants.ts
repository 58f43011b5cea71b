import {DIAMOND_SYSTEMS} from 'domain/systems/registry';
import {fitConstants} from '../benchmarks/accuracy/constantFit';
import {measureErrorsMm} from '../benchmarks/accuracy/prediction';
import {listArrivalErrors} from '../benchmarks/accuracy/systemErrors';
import {readTrackedShots} from '../benchmarks/accuracy/trackedShots';
import {runCommand} from '../benchmarks/harness/report';
import {getMedian} from '../benchmarks/harness/statistics';

const SIGNIFICANT_DIGIT_COUNT = 3;

/** Prints constants fitted to the tracked shots, in the form of `STANDARD_CONSTANTS`. */
runCommand(() => {
  const shots = readTrackedShots(process.argv[2]);
  const constants = {...fitConstants(shots)};
  for (const name of Object.keys(constants) as (keyof typeof constants)[]) {
    constants[name] = Number(
      constants[name].toPrecision(SIGNIFICANT_DIGIT_COUNT),
    );
  }
  const medianErrorMm = getMedian(measureErrorsMm(shots, constants));
  console.log(`Median third-cushion error: ${medianErrorMm.toFixed(1)} mm`);
  for (const system of DIAMOND_SYSTEMS) {
    const error = Math.max(...listArrivalErrors(system, constants));
    console.log(`Worst ${system.id} arrival: ${error.toFixed(2)} diamond`);
  }
  console.log(constants);
});
