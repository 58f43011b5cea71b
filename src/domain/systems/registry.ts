import {BALL_FIRST} from './ballFirst';
import {CORNER5} from './corner5';
import {CROSS_TABLE} from './crossTable';
import {END_RAIL} from './endRail';
import {PLUS} from './plus';
import {REVERSE} from './reverse';
import type {SystemId} from './systemIds';
import {TICKY} from './ticky';
import type {DiamondSystemDef, SystemDef} from './types';
import {UMBRELLA} from './umbrella';

export const SYSTEMS = {
  ballFirst: BALL_FIRST,
  corner5: CORNER5,
  plus: PLUS,
  reverse: REVERSE,
  crossTable: CROSS_TABLE,
  endRail: END_RAIL,
  ticky: TICKY,
  umbrella: UMBRELLA,
} as const satisfies Record<SystemId, SystemDef>;

export const DIAMOND_SYSTEMS: readonly DiamondSystemDef[] = [
  CORNER5,
  PLUS,
  REVERSE,
  CROSS_TABLE,
  END_RAIL,
];
