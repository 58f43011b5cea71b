import {getDistance} from 'domain/table/coordinates';
import {layOutBadges} from './badgeLayout';

const RADIUS = 8;
const CORNER_ANCHOR = {point: {x: 5, y: 5}, inwardRad: 0};
const isInsideTable = ({x, y}) => x >= RADIUS && y >= RADIUS;

test('four contacts in one corner get badges that do not overlap', () => {
  const centres = layOutBadges(
    Array(4).fill(CORNER_ANCHOR),
    RADIUS,
    [],
    isInsideTable,
  );
  const distances = centres.flatMap((centre, index) =>
    centres.slice(index + 1).map(other => getDistance(centre, other)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * RADIUS);
});

test('a badge does not cover a ball', () => {
  const ball = {centre: {x: 18, y: 100}, radius: 5};
  const anchor = {point: {x: 5, y: 100}, inwardRad: 0};
  const [centre] = layOutBadges([anchor], RADIUS, [ball], isInsideTable);
  expect(getDistance(centre, ball.centre)).toBeGreaterThanOrEqual(
    RADIUS + ball.radius,
  );
});
