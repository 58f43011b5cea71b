import type {BallIndex} from 'domain/table/coordinates';
import type {BallEvent, ShotEvent} from './types';

export const REQUIRED_RAIL_COUNT = 3;
/** A shot that reaches this many rails without a point is a miss. */
const MAX_RAIL_COUNT = 7;

export interface Verdict {
  /** True for a point by the rules, with or without a kiss. */
  isPoint: boolean;
  /** The first kiss before `endEvent`. */
  kiss: BallEvent | null;
  /** The cue ball's cushion contacts up to and including `endEvent`. */
  railCount: number;
  /** The object ball that the cue ball touched first. */
  firstBall: BallIndex | null;
  /** The contact with the second ball or the seventh rail, whichever is first. */
  endEvent: ShotEvent | null;
}

export function createVerdict(): Verdict {
  return {
    isPoint: false,
    kiss: null,
    railCount: 0,
    firstBall: null,
    endEvent: null,
  };
}

/** Applies the next event of a shot to `verdict`, in place. */
export function updateVerdict(verdict: Verdict, event: ShotEvent): void {
  if (verdict.endEvent !== null) {
    return;
  }
  if (event.type === 'cushion') {
    verdict.railCount += 1;
    if (verdict.railCount === MAX_RAIL_COUNT) {
      verdict.endEvent = event;
    }
  } else if (event.ball !== 0 || event.otherBall === verdict.firstBall) {
    verdict.kiss ??= event;
  } else if (verdict.firstBall === null) {
    verdict.firstBall = event.otherBall;
  } else {
    verdict.isPoint = verdict.railCount >= REQUIRED_RAIL_COUNT;
    verdict.endEvent = event;
  }
}

/** Applies the point and kiss rules to an event list. Either object ball may be first. */
export function judgeShot(events: readonly ShotEvent[]): Verdict {
  const verdict = createVerdict();
  events.forEach(event => updateVerdict(verdict, event));
  return verdict;
}

export function isCleanPoint(verdict: Verdict): boolean {
  return verdict.isPoint && verdict.kiss === null;
}
