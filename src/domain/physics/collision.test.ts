import {BALL_DIAMETER} from 'domain/table/dimensions';
import {convertToDegrees} from 'domain/table/numbers';
import {STANDARD_CONSTANTS} from './constants';
import {recordShot} from './simulateShot';

const IDEAL_CONSTANTS = {
  ...STANDARD_CONSTANTS,
  ballRestitution: 1,
  ballFriction: 0,
  rollingFriction: 1e-6,
};
/** Stun is 90° less the cut angle φ. Rolling is atan(sin φ cos φ / (sin² φ + 2/5)). */
const DEFLECTIONS = [
  {eighths: 1, stunDeg: 29.0, rollingDeg: 20.0},
  {eighths: 2, stunDeg: 41.4, rollingDeg: 27.3},
  {eighths: 3, stunDeg: 51.3, rollingDeg: 31.7},
  {eighths: 4, stunDeg: 60.0, rollingDeg: 33.7},
  {eighths: 5, stunDeg: 68.0, rollingDeg: 32.7},
  {eighths: 6, stunDeg: 75.5, rollingDeg: 27.6},
  {eighths: 7, stunDeg: 82.8, rollingDeg: 16.6},
];

/** Hits a ball from 0.1 mm away, and returns each ball's direction once it rolls. */
function getDeflectionsDeg(eighths, tip, constants = IDEAL_CONSTANTS) {
  const across = BALL_DIAMETER * (1 - eighths / 8);
  const along = Math.sqrt(BALL_DIAMETER ** 2 - across ** 2) + 0.0001;
  const balls = [
    {x: 0.5, y: 0.7},
    {x: 0.5 + along, y: 0.7 - across},
  ];
  const stroke = {
    speed: 1,
    directionRad: 0,
    sideOffset: 0,
    verticalOffset: 0,
    ...tip,
  };
  const {events, segments} = recordShot(balls, stroke, constants, {
    until: 'rest',
    maxRailCount: 1,
  });
  return segments.map(ballSegments => {
    const {vx, vy} = ballSegments.find(({time}) => time > events[0].time);
    return convertToDegrees(Math.atan2(vy, vx));
  });
}

test.each(DEFLECTIONS)(
  'a stun hit of $eighths/8 leaves along the tangent line',
  ({eighths, stunDeg}) => {
    const [cueDeg] = getDeflectionsDeg(eighths, {});
    expect(Math.abs(cueDeg - stunDeg)).toBeLessThan(1);
  },
);

test.each(DEFLECTIONS)(
  'a rolling hit of $eighths/8 deflects by $rollingDeg°',
  ({eighths, rollingDeg}) => {
    const [cueDeg] = getDeflectionsDeg(eighths, {verticalOffset: 0.4});
    expect(Math.abs(cueDeg - rollingDeg)).toBeLessThan(1);
  },
);

test('right spin throws a full hit to the left', () => {
  const [, ballDeg] = getDeflectionsDeg(
    8,
    {sideOffset: 0.4},
    STANDARD_CONSTANTS,
  );
  expect(ballDeg).toBeGreaterThan(2);
});
