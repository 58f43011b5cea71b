import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {getDeflectionDeg} from './deflection';
import {playShot} from './playShot';

const BALLS = [
  {x: 0.3, y: 0.71},
  {x: 1.4, y: 0.71},
  {x: 0.1, y: 0.1},
] as const;

test.each(['left', 'right'])(
  'a rolling half-ball hit on the %s deflects by 30 to 36 degrees',
  side => {
    const shot = playShot(BALLS, STANDARD_TABLE, {
      aim: {systemId: 'ballFirst', ballIndex: 1, side, value: 0.5},
      setting: {speedLevel: 1, sideTips: 0, verticalTips: 2},
    });
    expect(Math.abs(getDeflectionDeg(shot) - 33)).toBeLessThan(3);
  },
);
