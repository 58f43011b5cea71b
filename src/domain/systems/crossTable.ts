import {createScale} from './scale';
import {SOURCES} from './sources';
import type {DiamondSystemDef} from './types';

const RAIL_NUMBERS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const FAR_RAIL_SCALE = createScale('N', RAIL_NUMBERS);

/** Three equal steps across the width, extending the two-rail half system. */
export const CROSS_TABLE: DiamondSystemDef = {
  id: 'crossTable',
  family: 'railFirst',
  formula: 'aim = start - (start - arrival) / 3',
  computeAim: (start, arrival) => start - (start - arrival) / 3,
  rails: ['N', 'S', 'N'],
  startScale: createScale('S', RAIL_NUMBERS),
  startRange: {min: 2.5, max: 8},
  aimScales: [FAR_RAIL_SCALE],
  aimRange: {min: 2, max: 7.5},
  arrivalScale: FAR_RAIL_SCALE,
  arrivalRange: {min: 1, max: 6.5},
  spanRange: {min: 1.5, max: 6},
  arrivalRailIndex: 2,
  arrivalSight: 'through',
  hasFactorOperands: false,
  standardSetting: {speedLevel: 2, sideTips: 0, verticalTips: 2.5},
  evidence: 'derived',
  sources: [SOURCES.inprodHalfSystem],
};
