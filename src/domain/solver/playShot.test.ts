import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {getPositionAt} from 'domain/physics/trajectory';
import {setAimValue} from 'domain/systems/aim';
import {getDistance} from 'domain/table/coordinates';
import {BALL_RADIUS} from 'domain/table/dimensions';
import {EXAMPLE_LAYOUTS} from './examples';
import {playShot} from './playShot';
import {solvePosition, solveSystem} from './solve';

describe('varying the Corner-5 example', () => {
  const balls = EXAMPLE_LAYOUTS.corner5;
  const {shot, margin} = solveSystem({balls, table: STANDARD_TABLE}, 'corner5');
  const playAim = change =>
    playShot(balls, STANDARD_TABLE, {
      ...shot.plan,
      aim: setAimValue(shot.plan.aim, shot.plan.aim.value + change),
    });

  test('a higher aim arrives at a lower number', () => {
    expect(playAim(0.5).arrival).toBeLessThan(shot.arrival);
  });

  test('an aim well within the margin scores', () => {
    expect(playAim(margin / 2).outcome).toBe('point');
  });

  test('an aim a diamond off misses', () => {
    expect(playAim(-1).outcome).toBe('miss');
  });
});

test("a kiss is marked on the first ball's surface", () => {
  const request = {balls: EXAMPLE_LAYOUTS.kiss, table: STANDARD_TABLE};
  const {kiss, recording} = solvePosition(request).kissWarning.solution.shot;
  const centre = getPositionAt(recording, 1, kiss.time);
  expect(getDistance(kiss.point, centre)).toBeCloseTo(BALL_RADIUS, 6);
});
