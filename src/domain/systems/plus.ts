import {createScale} from './scale';
import {SOURCES} from './sources';
import type {DiamondSystemDef} from './types';

const LONG_RAIL_SCALE = createScale('S', [1, 2, 3, 4, 5, 6, 7, 8]);

export const PLUS: DiamondSystemDef = {
  id: 'plus',
  family: 'railFirst',
  formula: 'aim = arrival - start',
  computeAim: (start, arrival) => arrival - start,
  rails: ['W', 'N', 'S'],
  startScale: LONG_RAIL_SCALE,
  startRange: {min: 2.5, max: 5},
  aimScales: [
    createScale('W', [1, 2, 3, 4, 5, 6, 7], [4, 3.5, 3, 2.5, 2, 1.5, 1]),
  ],
  aimRange: {min: 2, max: 4.5},
  arrivalScale: LONG_RAIL_SCALE,
  arrivalRange: {min: 4.5, max: 7},
  arrivalRailIndex: 2,
  arrivalSight: 'opposite',
  hasFactorOperands: false,
  standardSetting: {speedLevel: 2.5, sideTips: 1, verticalTips: 1},
  evidence: 'published',
  sources: [SOURCES.caromBooksPlus, SOURCES.varnerPlus, SOURCES.choeSystems],
};
