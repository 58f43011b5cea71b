import {CORNER_OVERHANG, createScale, type Scale} from './scale';
import {SOURCES} from './sources';
import type {DiamondSystemDef} from './types';

/** The start numbers that give the system its name: 5 is the corner. */
export const CORNER5_START_SCALE: Scale = [
  ...createScale(
    'S',
    [1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5],
    [1, 2, 3, 4, 5, 6, 7, 8 + CORNER_OVERHANG],
  ),
  ...createScale('E', [6, 7, 8, 9], [1, 2, 2.5, 3]),
];

const RAIL_NUMBERS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

export const CORNER5: DiamondSystemDef = {
  id: 'corner5',
  family: 'railFirst',
  formula: 'aim = start - arrival',
  computeAim: (start, arrival) => start - arrival,
  rails: ['N', 'W', 'S'],
  startScale: CORNER5_START_SCALE,
  startRange: {min: 3, max: 7},
  aimScales: [
    createScale('N', RAIL_NUMBERS, [0, 1, 2, 3, 4, 5, 5.5, 6, 6.5, 7]),
  ],
  aimRange: {min: 1, max: 6},
  arrivalScale: createScale(
    'S',
    RAIL_NUMBERS,
    [0.2, 1, 2, 2.9, 3.7, 4.4, 5, 5.5, 6, 6.5],
  ),
  arrivalRange: {min: 1, max: 5},
  arrivalRailIndex: 2,
  arrivalSight: 'opposite',
  hasFactorOperands: false,
  standardSetting: {speedLevel: 2, sideTips: -2.5, verticalTips: 1.5},
  evidence: 'published',
  sources: [
    SOURCES.alciatoreCorner5,
    SOURCES.perreaultDiamondSystem,
    SOURCES.choeSystems,
  ],
};
