import {getDirection} from './coordinates';
import {
  getDirectionOrientation,
  orientDirection,
  orientPoint,
  orientRail,
  ORIENTATIONS,
} from './orientation';

const FROM = {x: 2, y: 0.25};
const TO = {x: 0.5, y: 1};

describe.each(ORIENTATIONS)('orientation %j', orientation => {
  const directionRad = getDirection(
    orientPoint(FROM, orientation),
    orientPoint(TO, orientation),
  );

  test('maps a direction as it maps its end points', () => {
    const orientedRad = orientDirection(getDirection(FROM, TO), orientation);
    expect(Math.cos(orientedRad - directionRad)).toBeCloseTo(1, 12);
  });

  test('is recovered from a direction toward its NW corner', () => {
    expect(getDirectionOrientation(directionRad)).toEqual(orientation);
  });
});

test('flipping x swaps only the short rails', () => {
  expect(
    ['N', 'W', 'S', 'E'].map(rail =>
      orientRail(rail, {isXFlipped: true, isYFlipped: false}),
    ),
  ).toEqual(['N', 'E', 'S', 'W']);
});
