import type {ResolvedTable} from 'domain/calibration/resolveTable';
import {recordShot} from 'domain/physics/simulateShot';
import type {CushionEvent, Stroke} from 'domain/physics/types';
import {isCleanPoint, type Verdict} from 'domain/physics/verdict';
import {
  addOffset,
  convertAimToDirection,
  FINE_AIM_STEP,
  FORMULA_STEP,
  getAimPoint,
} from 'domain/systems/aim';
import {
  convertCutAngleToThickness,
  convertThicknessToCutAngle,
  getOppositeSide,
} from 'domain/systems/ballFirst';
import {SYSTEMS} from 'domain/systems/registry';
import {createStroke} from 'domain/systems/strokeSetting';
import {getCushionEvents, readArrival} from 'domain/systems/track';
import type {Aim, BallAim} from 'domain/systems/types';
import {
  convertMetresToDiamonds,
  interpolatePoint,
  type BallLayout,
} from 'domain/table/coordinates';
import {roundToStep} from 'domain/table/numbers';
import {
  orientPoint,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';
import {isLongRail} from 'domain/table/rails';
import {classifyRoute} from './shotFamily';
import type {BallHit, Kiss, Shot, ShotPlan} from './types';

export function convertPlanToStroke(balls: BallLayout, plan: ShotPlan): Stroke {
  return createStroke(convertAimToDirection(balls, plan.aim), plan.setting);
}

/** Returns `eighths` as a thickness in displayable steps: 3 gives 0.38. */
export function convertEighthsToThickness(eighths: number): number {
  return roundToStep(eighths / 8, FINE_AIM_STEP);
}

function describeHit(aim: BallAim, offsetDeg: number): BallHit {
  const signedCutDeg = convertThicknessToCutAngle(aim.value) + offsetDeg;
  const cutAngleDeg = Math.min(Math.abs(signedCutDeg), 90);
  const thickness = roundToStep(
    convertCutAngleToThickness(cutAngleDeg),
    FINE_AIM_STEP,
  );
  const eighths = Math.round(thickness * 8);
  return {
    // An offset past a full hit continues on the other side of the ball.
    side: signedCutDeg < 0 ? getOppositeSide(aim.side) : aim.side,
    thickness,
    eighths,
    isWholeEighth: thickness === convertEighthsToThickness(eighths),
    cutAngleDeg: addOffset(cutAngleDeg, 0),
  };
}

function describeAim(
  aim: Aim,
  table: ResolvedTable,
): Pick<Shot, 'displayedAim' | 'aimPoint' | 'hit'> {
  const offset = table.manualOffsets[aim.systemId];
  if (aim.systemId === 'ballFirst') {
    const hit = describeHit(aim, offset);
    return {displayedAim: hit.cutAngleDeg, aimPoint: null, hit};
  }
  const value = addOffset(aim.value, offset);
  return {
    displayedAim: value,
    aimPoint: getAimPoint({...aim, value}),
    hit: null,
  };
}

function orientContact(
  contact: CushionEvent,
  orientation: Orientation,
): CushionEvent {
  return {
    ...contact,
    ...orientPoint(contact, orientation),
    rail: orientRail(contact.rail, orientation),
    vx: orientation.isXFlipped ? -contact.vx : contact.vx,
    vy: orientation.isYFlipped ? -contact.vy : contact.vy,
  };
}

function findArrival(aim: Aim, rails: readonly CushionEvent[]): number | null {
  const system = SYSTEMS[aim.systemId];
  if (aim.systemId !== 'ballFirst' && system.family === 'railFirst') {
    const contacts = rails.map(rail => orientContact(rail, aim.orientation));
    return readArrival(system, contacts);
  }
  if (rails.length < 3) {
    return null;
  }
  const {x, y} = convertMetresToDiamonds(rails[2]);
  return isLongRail(rails[2].rail) ? Math.min(x, 8 - x) : Math.min(y, 4 - y);
}

function describeKiss(
  {kiss}: Verdict,
  rails: readonly CushionEvent[],
): Kiss | null {
  return (
    kiss && {
      point: interpolatePoint(kiss, {x: kiss.otherX, y: kiss.otherY}, 0.5),
      time: kiss.time,
      railCount: rails.filter(rail => rail.time <= kiss.time).length,
      otherBall: kiss.ball === 0 ? 'cue' : 'second',
    }
  );
}

/** Simulates `plan` once and describes it. Cheap enough for every frame of a what-if. */
export function playShot(
  balls: BallLayout,
  table: ResolvedTable,
  plan: ShotPlan,
): Shot {
  const stroke = convertPlanToStroke(balls, plan);
  const recording = recordShot(balls, stroke, table.constants, {until: 'rest'});
  const {events, verdict} = recording;
  const rails = getCushionEvents(events).slice(0, verdict.railCount);
  const contact = events.find(event => event.type === 'ball');
  const leadingRailCount = Math.min(
    contact ? events.indexOf(contact) : Infinity,
    rails.length,
  );
  const arrival = findArrival(plan.aim, rails);
  const kiss = describeKiss(verdict, rails);
  const {sideTips} = plan.setting;
  return {
    plan,
    stroke,
    outcome: isCleanPoint(verdict) ? 'point' : kiss ? 'kiss' : 'miss',
    ...describeAim(plan.aim, table),
    recording,
    endTime: verdict.endEvent?.time ?? recording.duration,
    rails,
    leadingRailCount,
    arrival: arrival === null ? null : roundToStep(arrival, FORMULA_STEP),
    family:
      contact && !kiss
        ? classifyRoute({rails, leadingRailCount, contact, sideTips})
        : null,
    kiss,
  };
}
