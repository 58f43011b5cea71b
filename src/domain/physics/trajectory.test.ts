import {divideRange} from 'domain/table/numbers';
import {STANDARD_CONSTANTS} from './constants';
import {getChordOffset} from './missDistance';
import {recordShot} from './simulateShot';
import {getPolyline, getPositionAt} from './trajectory';

const BALLS = [
  {x: 0.5, y: 0.7},
  {x: 0.9, y: 0.72},
  {x: 2.7, y: 0.1},
];
const DRAW_STROKE = {
  speed: 3.6,
  directionRad: 0,
  sideOffset: 0.1,
  verticalOffset: -0.45,
};
const shot = recordShot(BALLS, DRAW_STROKE, STANDARD_CONSTANTS, {
  until: 'rest',
});

test('positions are clamped to the recording', () => {
  expect(getPositionAt(shot, 0, -1)).toEqual(BALLS[0]);
  expect(getPositionAt(shot, 1, 999)).toEqual(
    getPositionAt(shot, 1, shot.duration),
  );
});

test('a polyline stays within 0.5 mm of a curved path', () => {
  const points = getPolyline(shot, 0);
  const distances = divideRange({min: 0, max: 3}, 300).map(time => {
    const position = getPositionAt(shot, 0, time);
    return Math.min(
      ...points
        .slice(1)
        .map((end, index) =>
          Math.abs(
            getChordOffset(points[index].x, points[index].y, end, position),
          ),
        ),
    );
  });
  expect(Math.max(...distances)).toBeLessThanOrEqual(0.0005);
});

test('a polyline ends at endTime', () => {
  const {time, x, y} = shot.events[1];
  expect(getPolyline(shot, 0, time).at(-1)).toEqual({
    x: expect.closeTo(x, 9),
    y: expect.closeTo(y, 9),
  });
});

test('the polyline of a ball that has not moved is one point', () => {
  expect(getPolyline(shot, 2, shot.events[0].time)).toEqual([BALLS[2]]);
});
