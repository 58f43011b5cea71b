import {BALL_RADIUS} from 'domain/table/dimensions';
import {createScale} from './scale';
import {SOURCES} from './sources';
import {TICKY} from './ticky';
import type {MirrorSystemDef} from './types';

/** Both rails of a corner in either order, then the first ball. */
export const UMBRELLA: MirrorSystemDef = {
  id: 'umbrella',
  family: 'umbrella',
  formula: 'aim = half ball on the two-rail mirror image of the first ball',
  getImage: ball => ({x: 2 * BALL_RADIUS - ball.x, y: TICKY.getImage(ball).y}),
  imageSides: ['right', 'left'],
  rails: ['N', 'W'],
  aimScales: [...TICKY.aimScales, createScale('W', [0, 1, 2, 3, 4])],
  aimRange: {min: 0, max: 8},
  approachRangeDeg: {min: 30, max: 55},
  minCornerDistance: 0.5,
  standardSetting: {speedLevel: 2, sideTips: 0, verticalTips: 2.5},
  evidence: 'derived',
  sources: [SOURCES.billiardsVaultUmbrella],
};
