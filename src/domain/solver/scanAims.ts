import type {ShotResult} from 'domain/physics/simulateShot';
import {isCleanPoint} from 'domain/physics/verdict';
import {FINE_AIM_STEP} from 'domain/systems/aim';
import {roundToStep, type Range} from 'domain/table/numbers';

interface Sample {
  readonly value: number;
  readonly isPoint: boolean;
  readonly missDistances: readonly number[];
}

type TakeSample = (value: number) => Sample;

const MAX_BRACKET_ITERATION_COUNT = 2;
/** Misses on either side that are further apart than this, in metres, are unrelated paths. */
const MAX_BRACKET_WIDTH = 2;

/** Returns the aim between two samples at which a leg crosses the second ball, or null. */
function interpolateCrossing(low: Sample, high: Sample): number | null {
  for (let leg = 0; leg < low.missDistances.length; leg++) {
    const lowMiss = low.missDistances[leg];
    const highMiss = high.missDistances[leg];
    if (
      lowMiss * highMiss < 0 &&
      Math.abs(lowMiss - highMiss) < MAX_BRACKET_WIDTH
    ) {
      const fraction = lowMiss / (lowMiss - highMiss);
      return roundToStep(
        low.value + fraction * (high.value - low.value),
        FINE_AIM_STEP,
      );
    }
  }
  return null;
}

/** Searches between two misses by false position. Returns a scoring aim or null. */
function searchBracket(
  low: Sample,
  high: Sample,
  takeSample: TakeSample,
  iterationCount: number,
): number | null {
  const value = iterationCount > 0 ? interpolateCrossing(low, high) : null;
  if (value === null || value === low.value || value === high.value) {
    return null;
  }
  const middle = takeSample(value);
  if (middle.isPoint) {
    return value;
  }
  return interpolateCrossing(low, middle) === null
    ? searchBracket(middle, high, takeSample, iterationCount - 1)
    : searchBracket(low, middle, takeSample, iterationCount - 1);
}

/** Returns the centre of the window of scoring samples `first` to `last`. */
function findWindowCentre(
  samples: readonly Sample[],
  first: number,
  last: number,
): number {
  const sample = samples[first];
  if (first < last) {
    return roundToStep((sample.value + samples[last].value) / 2, FINE_AIM_STEP);
  }
  return (
    interpolateCrossing(samples[first - 1] ?? sample, sample) ??
    interpolateCrossing(sample, samples[first + 1] ?? sample) ??
    sample.value
  );
}

/**
 * Simulates aims `step` apart, symmetrically about the middle of `range`, and
 * returns an aim near the centre of each scoring window. Windows narrower than
 * `step` are found from the sign of the miss distance.
 */
export function scanAims(
  range: Range,
  step: number,
  simulateAim: (value: number) => ShotResult,
): number[] {
  const takeSample: TakeSample = value => {
    const {verdict, missDistances} = simulateAim(value);
    return {value, isPoint: isCleanPoint(verdict), missDistances};
  };
  const intervalCount = Math.floor((range.max - range.min) / step + 1e-9);
  const firstValue = (range.min + range.max - intervalCount * step) / 2;
  const samples: Sample[] = [];
  for (let index = 0; index <= intervalCount; index++) {
    samples.push(
      takeSample(roundToStep(firstValue + index * step, FINE_AIM_STEP)),
    );
  }

  const centres: number[] = [];
  let windowStart = 0;
  samples.forEach((sample, index) => {
    const next: Sample | undefined = samples[index + 1];
    if (sample.isPoint) {
      if (!next?.isPoint) {
        centres.push(findWindowCentre(samples, windowStart, index));
      }
      return;
    }
    windowStart = index + 1;
    const value =
      next && !next.isPoint
        ? searchBracket(sample, next, takeSample, MAX_BRACKET_ITERATION_COUNT)
        : null;
    if (value !== null) {
      centres.push(value);
    }
  });
  return centres;
}
