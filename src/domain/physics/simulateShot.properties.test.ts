import fc from 'fast-check';
import {getDistance} from 'domain/table/coordinates';
import {BALL_DIAMETER, TABLE_WIDTH} from 'domain/table/dimensions';
import {divideRange} from 'domain/table/numbers';
import {clampToTable} from 'domain/table/placement';
import {integrateShot} from 'testing/fixedStep';
import {crowdedShotArbitrary, shotArbitrary} from 'testing/shotArbitraries';
import {STANDARD_CONSTANTS} from './constants';
import {advanceBall} from './motion';
import {recordShot, simulateShot} from './simulateShot';
import {getPositionAt} from './trajectory';
import {judgeShot} from './verdict';

const RUNS = {seed: 1, numRuns: 200};
const TO_REST = {until: 'rest'};
const anyShotArbitrary = fc.oneof(shotArbitrary, crowdedShotArbitrary);
/** The most elastic constants that a profile can produce. */
const LIVELY_CONSTANTS = {
  ...STANDARD_CONSTANTS,
  cushionGrip: 1.3 * STANDARD_CONSTANTS.cushionGrip,
  cushionFriction: 1.3 * STANDARD_CONSTANTS.cushionFriction,
  cushionRestitution: 1.11 * STANDARD_CONSTANTS.cushionRestitution,
};

function listSegmentTimes({segments}) {
  return segments
    .flat()
    .map(({time}) => time)
    .sort((left, right) => left - right);
}

/** Returns the kinetic energy per unit mass of all balls, in J/kg. */
function getEnergy({segments}, time, constants) {
  return segments.reduce((sum, ballSegments) => {
    const segment = ballSegments.findLast(candidate => candidate.time <= time);
    const slip = Math.hypot(
      segment.vx - segment.rollX,
      segment.vy - segment.rollY,
    );
    const ball = {...segment, isSliding: slip > 1e-9};
    advanceBall(ball, time, constants);
    const {vx, vy, rollX, rollY, sideSpin} = ball;
    return (
      sum +
      0.5 * (vx ** 2 + vy ** 2) +
      0.2 * (rollX ** 2 + rollY ** 2 + sideSpin ** 2)
    );
  }, 0);
}

test.each([
  {name: 'standard', constants: STANDARD_CONSTANTS},
  {name: 'liveliest', constants: LIVELY_CONSTANTS},
])('energy never rises on the $name table', ({constants}) => {
  fc.assert(
    fc.property(anyShotArbitrary, ({balls, stroke}) => {
      const shot = recordShot(balls, stroke, constants, TO_REST);
      const energies = listSegmentTimes(shot)
        .flatMap(time => [Math.max(time - 1e-7, 0), time])
        .sort((left, right) => left - right)
        .map(time => getEnergy(shot, time, constants));
      const rises = energies
        .slice(1)
        .map((energy, index) => energy - energies[index]);
      expect(Math.max(...rises)).toBeLessThan(1e-9);
    }),
    RUNS,
  );
});

test('balls never overlap or leave the table', () => {
  fc.assert(
    fc.property(anyShotArbitrary, ({balls, stroke}) => {
      const shot = recordShot(balls, stroke, STANDARD_CONSTANTS, TO_REST);
      const times = listSegmentTimes(shot);
      const depths = times
        .slice(1)
        .flatMap((max, index) => divideRange({min: times[index], max}, 8))
        .flatMap(time => {
          const centres = balls.map((_, index) =>
            getPositionAt(shot, index, time),
          );
          return centres.flatMap((centre, index) => [
            getDistance(centre, clampToTable(centre)),
            BALL_DIAMETER - getDistance(centre, centres[(index + 1) % 3]),
          ]);
        });
      expect(Math.max(...depths)).toBeLessThan(1e-6);
    }),
    RUNS,
  );
});

test('every ball comes to rest', () => {
  fc.assert(
    fc.property(anyShotArbitrary, ({balls, stroke}) => {
      const {segments} = recordShot(balls, stroke, STANDARD_CONSTANTS, TO_REST);
      for (const ballSegments of segments) {
        expect(ballSegments.at(-1)).toMatchObject({vx: 0, vy: 0, ax: 0, ay: 0});
      }
    }),
    RUNS,
  );
});

test('a mirrored position gives the mirrored path', () => {
  const mirrorPoint = ({x, y}) => ({x, y: TABLE_WIDTH - y});
  fc.assert(
    fc.property(shotArbitrary, ({balls, stroke}) => {
      const mirroredStroke = {
        ...stroke,
        directionRad: -stroke.directionRad,
        sideOffset: -stroke.sideOffset,
      };
      const shot = simulateShot(balls, stroke, STANDARD_CONSTANTS, TO_REST);
      const {events} = simulateShot(
        balls.map(mirrorPoint),
        mirroredStroke,
        STANDARD_CONSTANTS,
        TO_REST,
      );
      expect(events).toHaveLength(shot.events.length);
      const distances = events.map((event, index) =>
        getDistance(mirrorPoint(event), shot.events[index]),
      );
      expect(Math.max(...distances)).toBeLessThan(1e-6);
    }),
    RUNS,
  );
});

test('stopping early, recording and judging afterwards all agree', () => {
  fc.assert(
    fc.property(anyShotArbitrary, ({balls, stroke}) => {
      const decided = simulateShot(balls, stroke, STANDARD_CONSTANTS);
      const full = recordShot(balls, stroke, STANDARD_CONSTANTS, TO_REST);
      expect(full.events.slice(0, decided.events.length)).toEqual(
        decided.events,
      );
      expect(judgeShot(full.events)).toEqual(full.verdict);
    }),
    RUNS,
  );
});

test('a 1 ms fixed-step integrator finds the same contacts', () => {
  const distances = fc
    .sample(shotArbitrary, {seed: 1, numRuns: 30})
    .flatMap(({balls, stroke}) => {
      const events = simulateShot(
        balls,
        stroke,
        STANDARD_CONSTANTS,
      ).events.slice(0, 4);
      const contacts = integrateShot(balls, stroke, STANDARD_CONSTANTS);
      expect(contacts.slice(0, events.length).map(({name}) => name)).toEqual(
        events.map(event => event.rail ?? `${event.ball}-${event.otherBall}`),
      );
      return events.map((event, index) => getDistance(event, contacts[index]));
    });
  // The integrator's own error is first order in its step, and a thin hit amplifies it.
  expect(distances.filter(distance => distance < 0.002).length).toBeGreaterThan(
    0.9 * distances.length,
  );
  expect(Math.max(...distances)).toBeLessThan(0.03);
});
