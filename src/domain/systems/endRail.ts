import {CORNER5_START_SCALE} from './corner5';
import {createScale} from './scale';
import {SOURCES} from './sources';
import type {DiamondSystemDef} from './types';

const ARRIVAL_NUMBERS = [4, 5, 6, 7, 8, 9, 10];

/** The seven system. Start times arrival is the aim at ten units per diamond. */
export const END_RAIL: DiamondSystemDef = {
  id: 'endRail',
  family: 'railFirst',
  formula: 'aim = start * arrival / 10',
  computeAim: (start, arrival) => (start * arrival) / 10,
  rails: ['W', 'N', 'E'],
  startScale: CORNER5_START_SCALE,
  startRange: {min: 2.5, max: 6},
  aimScales: [createScale('W', [0, 1, 2, 3, 4])],
  aimRange: {min: 1.2, max: 3.8},
  arrivalScale: createScale(
    'E',
    ARRIVAL_NUMBERS,
    ARRIVAL_NUMBERS.map(value => (10 - value) / 1.5),
  ),
  arrivalRange: {min: 5, max: 9},
  arrivalRailIndex: 2,
  arrivalSight: 'opposite',
  hasFactorOperands: true,
  standardSetting: {speedLevel: 2, sideTips: -0.5, verticalTips: 2.5},
  evidence: 'community',
  sources: [SOURCES.choeSystems],
};
