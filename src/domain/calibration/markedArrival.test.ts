import {GUIDED_SHOTS} from './guidedShots';
import {
  getArrivalContact,
  readMarkedArrival,
  traceGuidedShot,
} from './markedArrival';

test.each([0, 0.1, 2, 3.7, 6])(
  'a touch at arrival %d reads as that number',
  arrival => {
    expect(readMarkedArrival(getArrivalContact(arrival))).toBe(arrival);
  },
);

test.each([
  [-0.1, 0],
  [2.9, 6],
])('a touch beyond the numbers at x = %d reads as %d', (x, arrival) => {
  expect(readMarkedArrival({x, y: 0.5})).toBe(arrival);
});

test.each(GUIDED_SHOTS)(
  'the path drawn from $start through $aim ends at its expected arrival',
  shot => {
    const {path} = traceGuidedShot(shot);
    expect(readMarkedArrival(path[path.length - 1])).toBeCloseTo(
      shot.arrival,
      0,
    );
  },
);
