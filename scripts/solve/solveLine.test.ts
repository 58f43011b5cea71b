import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {solveLine} from './solveLine';

function createLine(exampleName, fields = {}) {
  const balls = EXAMPLE_LAYOUTS[exampleName].map(({x, y}) => [x, y]);
  return JSON.stringify({id: 'a', balls, ...fields});
}

test('reads a line with a byte order mark and applies its offsets', () => {
  const line = `\uFEFF${createLine('corner5', {offsets: {corner5: 0.5}})}`;
  expect(solveLine(line, 1).solutions[0]).toMatchObject({
    systemId: 'corner5',
    aim: 3.5,
    isScoring: true,
    inRange: true,
    kiss: false,
  });
});

test('lists the natural shot of a kiss position as not scoring', () => {
  expect(solveLine(createLine('kiss'), 1).solutions).toContainEqual(
    expect.objectContaining({
      systemId: 'ballFirst',
      kiss: true,
      isScoring: false,
    }),
  );
});

test('does not list a requested system first when it is out of range', () => {
  const line = createLine('corner5', {systemId: 'ticky'});
  expect(solveLine(line, 1).solutions[0].inRange).toBe(true);
});

test.each([
  ['{"id":"a","balls":[[NaN,1],[1,1],[2,1]]}', 'a', /cue ball .*NaN/],
  ['{"id":7,"balls":[[1,1],[2,"x"],[2,1]]}', 7, /balls\[1\]\[1\].*"x"/],
  ['{"id":"a","balls":[[1,1],[2,1]]}', 'a', /balls: .*3 items/],
  [createLine('plus', {systemId: 'five'}), 'a', /systemId: /],
  [createLine('plus', {offsets: {plus: 3}}), 'a', /offsets\.plus: /],
  ['{"id":', null, /^Line 4: .*end of input/],
])('reports the cause in %s', (line, id, message) => {
  expect(solveLine(line, 4)).toEqual({
    id,
    error: expect.stringMatching(message),
  });
});
