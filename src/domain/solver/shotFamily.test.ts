import {classifyRoute} from './shotFamily';

/** Every contact moves toward the NW at 45°, which is counter-clockwise on N. */
function createRoute(railNames, {side = 'right', ...overrides} = {}) {
  const offset = side === 'right' ? -0.03 : 0.03;
  return {
    rails: [...railNames].map(rail => ({rail, vx: -1, vy: 1})),
    leadingRailCount: 0,
    contact: {x: 1, y: 1, vx: -1, vy: 0, otherX: 0.95, otherY: 1 + offset},
    sideTips: 0,
    ...overrides,
  };
}

test.each([
  ['NWS', {leadingRailCount: 3}, 'threeRailBank'],
  ['NWS', {leadingRailCount: 2}, 'twoRailBank'],
  ['NNW', {leadingRailCount: 1}, 'ticky'],
  ['NWS', {leadingRailCount: 1}, 'oneRailBank'],
  ['NWN', {}, 'doubleRail'],
  ['NNW', {}, 'bounding'],
  ['NSW', {sideTips: 2}, 'reverse'],
  ['NSW', {sideTips: -2}, 'doubleCushion'],
  ['NSN', {}, 'crossTable'],
  ['NWSEN', {}, 'twiceAround'],
  ['WNS', {}, 'insideAngle'],
  ['WNE', {side: 'right'}, 'longInsideAngle'],
  ['NWS', {side: 'left'}, 'sideAngle'],
  ['NWS', {side: 'right'}, 'outsideAngle'],
  ['NW', {}, null],
])('rails %s with %j are %s', (railNames, options, expected) => {
  expect(classifyRoute(createRoute(railNames, options))).toBe(expected);
});

test('an outside hit that meets the first rail squarely is a thin outside angle', () => {
  const route = createRoute('NWS');
  route.rails[0].vx = -0.1;
  expect(classifyRoute(route)).toBe('thinOutsideAngle');
});
