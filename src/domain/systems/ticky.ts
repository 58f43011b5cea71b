import {BALL_RADIUS, TABLE_WIDTH} from 'domain/table/dimensions';
import {createScale} from './scale';
import {SOURCES} from './sources';
import type {MirrorSystemDef} from './types';

/** Rail, first ball on its cushion side, the same rail again. */
export const TICKY: MirrorSystemDef = {
  id: 'ticky',
  family: 'ticky',
  formula: 'aim = half ball on the one-rail mirror image of the first ball',
  getImage: ball => ({x: ball.x, y: 2 * (TABLE_WIDTH - BALL_RADIUS) - ball.y}),
  imageSides: ['left'],
  rails: ['N'],
  aimScales: [createScale('N', [0, 1, 2, 3, 4, 5, 6, 7, 8])],
  aimRange: {min: 0, max: 8},
  approachRangeDeg: {min: 20, max: 45},
  gapRange: {min: 1, max: 1.6},
  minCornerDistance: 0,
  standardSetting: {speedLevel: 1.5, sideTips: -1, verticalTips: 2},
  evidence: 'derived',
  sources: [SOURCES.setvivaTicky],
};
