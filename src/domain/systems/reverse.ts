import {createScale} from './scale';
import {SOURCES} from './sources';
import type {DiamondSystemDef} from './types';

const AIM_NUMBERS = [0, 1, 2, 3, 4, 5, 6];

/** The arrival is the number on the second rail: the source has none for the third. */
export const REVERSE: DiamondSystemDef = {
  id: 'reverse',
  family: 'railFirst',
  formula: 'aim = (start + arrival - 2) * 2 / 3',
  computeAim: (start, arrival) => ((start + arrival - 2) * 2) / 3,
  rails: ['N', 'S', 'W'],
  startScale: createScale('S', [2, 3, 4, 5, 6, 7, 8]),
  startRange: {min: 4, max: 6},
  aimScales: [
    createScale(
      'N',
      AIM_NUMBERS,
      AIM_NUMBERS.map(value => 0.1 + 0.975 * value),
    ),
  ],
  aimRange: {min: 1.6, max: 3.4},
  arrivalScale: createScale('S', [0, 0.5, 1, 2]),
  arrivalRange: {min: 0.5, max: 1},
  arrivalRailIndex: 1,
  arrivalSight: 'through',
  hasFactorOperands: false,
  standardSetting: {speedLevel: 2.5, sideTips: 1.5, verticalTips: 1},
  evidence: 'community',
  sources: [SOURCES.choeSystems],
};
