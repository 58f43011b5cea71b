import {z} from 'zod';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {LIMITS} from './limits';

export const MISS_TYPES = ['short', 'long', 'thin', 'thick', 'kiss'] as const;
export type MissType = (typeof MISS_TYPES)[number];

const STARS = ['none', 'bronze', 'silver', 'gold'] as const;
export type Star = (typeof STARS)[number];

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => [...text].length <= maxLength);
}

const idSchema = z.string().min(1).max(64);
const systemIdSchema = z.enum(SYSTEM_IDS);
const missTypeSchema = z.enum(MISS_TYPES);
/** A UTC instant, as returned by `Date.prototype.toISOString`. */
const instantSchema = z.iso.datetime();
/** A `yyyy-mm-dd` date that does not shift with the time zone. */
const calendarDateSchema = z.iso.date();
const pointCountSchema = z.int().min(0).max(LIMITS.maxPoints);
const tableLevelSchema = z.int().min(1).max(5);
const storedPointSchema = z.object({
  x: z.number().min(0).max(2),
  y: z.number().min(0).max(1),
});
const tipCountSchema = z.number().min(-3.5).max(3.5);

/** Everything that the table editor holds. A null constraint means automatic. */
export const shotSetupSchema = z.object({
  cue: storedPointSchema,
  ob1: storedPointSchema,
  ob2: storedPointSchema,
  cueColor: z.enum(['white', 'yellow']),
  isRedFirst: z.boolean(),
  tableProfileId: idSchema,
  systemId: systemIdSchema.nullable(),
  /** Positive values are right of and above the centre. */
  spin: z
    .object({sideTips: tipCountSchema, verticalTips: tipCountSchema})
    .nullable(),
  speedLevel: z.number().min(1).max(5).nullable(),
  thicknessEighths: z.int().min(1).max(8).nullable(),
});

const positionSchema = shotSetupSchema.extend({
  note: createTextSchema(LIMITS.maxNoteLength),
  createdAt: instantSchema,
});

export const tableProfileSchema = z.object({
  name: createTextSchema(LIMITS.maxNameLength).min(1),
  clothSpeed: tableLevelSchema,
  cushionResponse: tableLevelSchema,
  /** Arrivals of the three calibration shots, in diamonds. */
  observedArrivals: z.array(z.number().min(0).max(9)).length(3).nullable(),
  /** Manual offsets in diamonds, added to the offsets fitted from `observedArrivals`. */
  offsets: z.partialRecord(
    systemIdSchema,
    z.number().min(-LIMITS.maxOffsetDiamonds).max(LIMITS.maxOffsetDiamonds),
  ),
  /** The last four corner taps as x, y fractions of the photo size. */
  cornerPoints: z.array(z.number().min(0).max(1)).length(8).nullable(),
});

const attemptSchema = z.object({
  positionId: idSchema.nullable(),
  systemId: systemIdSchema,
  made: z.boolean(),
  missType: missTypeSchema.nullable(),
  date: instantSchema,
});

const drillResultSchema = z.object({
  drillId: idSchema,
  systemId: systemIdSchema,
  date: instantSchema,
  made: z.int().min(0).max(LIMITS.drillAttemptCount),
  /** One entry per miss. */
  missTypes: z.array(missTypeSchema).max(LIMITS.drillAttemptCount),
  star: z.enum(STARS),
});

const gameSchema = z.object({
  date: calendarDateSchema,
  opponent: createTextSchema(LIMITS.maxNameLength),
  points: pointCountSchema,
  innings: z.int().min(1).max(LIMITS.maxInnings),
  highRun: pointCountSchema.nullable(),
  opponentPoints: pointCountSchema.nullable(),
  linkedDrillIds: z.array(idSchema).max(LIMITS.maxLinkedDrillCount),
  /** Orders the games of one date. */
  createdAt: instantSchema,
});

export const goalSchema = z.object({
  metric: z.enum(['average', 'systemAccuracy']),
  systemId: systemIdSchema.nullable(),
  /** Points per inning, or a 0-1 ratio for `systemAccuracy`. */
  target: z.number().positive().max(LIMITS.maxAverageTarget),
  deadline: calendarDateSchema,
  createdAt: instantSchema,
});

const dailyEntrySchema = z.object({
  /** The puzzle's UTC date, which is also the record id. */
  date: calendarDateSchema,
  systemId: systemIdSchema,
  /** Diamonds, or the cut angle in degrees for `ballFirst`. */
  answer: z.number().min(-100).max(100),
  /** The aimed direction, which identifies the rail or the side of the ball. */
  directionRad: z.number().min(-7).max(7),
  correct: z.boolean(),
});

const streakSchema = z.object({
  current: z.int().min(0).max(100_000),
  best: z.int().min(0).max(100_000),
  freezes: z.int().min(0).max(LIMITS.maxFreezeCount),
  lastDate: calendarDateSchema,
});

/** The payload schema of each synced record type. */
export const RECORD_SCHEMAS = {
  position: positionSchema,
  tableProfile: tableProfileSchema,
  attempt: attemptSchema,
  drillResult: drillResultSchema,
  game: gameSchema,
  goal: goalSchema,
  dailyEntry: dailyEntrySchema,
  streak: streakSchema,
} as const;

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordData<Type extends RecordType> = z.infer<
  (typeof RECORD_SCHEMAS)[Type]
>;
/** A record's payload with its id, as selectors return it. */
export type Entity<Type extends RecordType> = RecordData<Type> & {id: string};

export type ShotSetup = z.infer<typeof shotSetupSchema>;
export type Position = Entity<'position'>;
export type TableProfile = Entity<'tableProfile'>;
export type Attempt = Entity<'attempt'>;
export type DrillResult = Entity<'drillResult'>;
export type Game = Entity<'game'>;
export type Goal = Entity<'goal'>;
export type DailyEntry = Entity<'dailyEntry'>;
