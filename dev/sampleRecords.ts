import {addDays} from 'date-fns/addDays';
import {millisecondsInDay} from 'date-fns/constants';
import {computeStreak} from 'domain/daily/streak';
import {getUtcDate} from 'domain/daily/utcDate';
import {DRILLS} from 'domain/drills/catalogue';
import {getStar} from 'domain/drills/stars';
import {getCalendarDate} from 'domain/records/calendarDate';
import {LIMITS} from 'domain/records/limits';
import {
  MISS_TYPES,
  type MissType,
  type RecordData,
} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {convertToStoredLayout} from 'domain/table/coordinates';
import {roundToStep} from 'domain/table/numbers';
import type {SeedRecords} from './preview/seed';
import {Sampler} from './Sampler';

export type SampleSize = 'season' | 'decade';

const SAMPLE_COUNTS = {
  season: {
    day: 240,
    game: 70,
    attempt: 420,
    drillResult: 36,
    position: 9,
    endedGoal: 3,
  },
  decade: {
    day: 3652,
    game: 5000,
    attempt: 50_000,
    drillResult: 2000,
    position: 600,
    endedGoal: 38,
  },
};

const OPPONENTS = [
  'Minh',
  'Işıl',
  '김민준',
  'Dani',
  'Đức Anh',
  'Çağrı',
  'Frédéric',
  'Sofía',
];
const NOTES = [
  'League night, deciding inning',
  'Goes short on the club table',
  '',
  'Watch the kiss after the second rail',
  'Softer stroke next time',
];
const PROFILE_ID = 'sample-club-table';
const STREAK_DAY_COUNT = 12;

/** The sample player's success rate and most frequent miss. */
const SKILLS: Record<SystemId, {rate: number; missType?: MissType}> = {
  ballFirst: {rate: 0.44, missType: 'thick'},
  corner5: {rate: 0.62, missType: 'short'},
  plus: {rate: 0.52},
  reverse: {rate: 0.3, missType: 'long'},
  crossTable: {rate: 0.36},
  endRail: {rate: 0.48},
  ticky: {rate: 0.56},
  umbrella: {rate: 0.27, missType: 'thin'},
};

/** Returns null for a made shot. */
function sampleMiss(
  sampler: Sampler,
  systemId: SystemId,
  progress: number,
): MissType | null {
  const {rate, missType} = SKILLS[systemId];
  if (sampler.getRandom() < rate + 0.16 * (progress - 0.5)) {
    return null;
  }
  return missType && sampler.getRandom() < 0.35
    ? missType
    : sampler.pickItem(MISS_TYPES);
}

function createGame(sampler: Sampler, progress: number): RecordData<'game'> {
  const isLinked = sampler.getRandom() < 0.35;
  const average = 0.4 + 0.22 * progress + (isLinked ? 0.06 : 0);
  const innings = 28 + Math.floor(sampler.getRandom() * 20);
  const points = Math.round(
    innings * average * (0.75 + sampler.getRandom() / 2),
  );
  const createdAt = sampler.getInstant(progress);
  const drillIds = [sampler.pickItem(DRILLS).id, sampler.pickItem(DRILLS).id];
  return {
    date: getCalendarDate(createdAt),
    opponent: sampler.pickItem(OPPONENTS),
    points,
    innings,
    highRun: 2 + Math.floor(sampler.getRandom() ** 2 * Math.min(8, points / 3)),
    opponentPoints: 14 + Math.floor(sampler.getRandom() * 14),
    linkedDrillIds: isLinked ? [...new Set(drillIds)] : [],
    createdAt,
  };
}

function createDrillResult(
  sampler: Sampler,
  progress: number,
): RecordData<'drillResult'> {
  const {id, systemId} = sampler.pickItem(DRILLS);
  const missTypes = Array.from({length: LIMITS.drillAttemptCount}).flatMap(
    () => sampleMiss(sampler, systemId, progress + 1) ?? [],
  );
  const made = LIMITS.drillAttemptCount - missTypes.length;
  const date = sampler.getInstant(progress);
  return {drillId: id, systemId, date, made, missTypes, star: getStar(made)};
}

function createPosition(
  sampler: Sampler,
  progress: number,
): RecordData<'position'> {
  const drill = sampler.pickItem(DRILLS);
  return {
    ...convertToStoredLayout(drill.balls),
    cueColor: sampler.pickItem(['white', 'yellow'] as const),
    isRedFirst: sampler.getRandom() < 0.5,
    tableProfileId: PROFILE_ID,
    systemId: drill.systemId,
    spin: null,
    speedLevel: null,
    thicknessEighths: null,
    note: sampler.pickItem(NOTES),
    createdAt: sampler.getInstant(progress),
  };
}

function createAttempt(
  sampler: Sampler,
  progress: number,
  position: {id: string; systemId: SystemId | null} | undefined,
): RecordData<'attempt'> {
  const systemId = position?.systemId ?? sampler.pickItem(SYSTEM_IDS);
  const missType = sampleMiss(sampler, systemId, progress);
  return {
    positionId: position?.id ?? null,
    systemId,
    made: missType === null,
    missType,
    date: sampler.getInstant(progress),
  };
}

function createGoals(
  sampler: Sampler,
  endedCount: number,
): RecordData<'goal'>[] {
  function createGoal(
    systemId: SystemId | null,
    target: number,
    createdAt: string | Date,
  ): RecordData<'goal'> {
    return {
      metric: systemId === null ? 'average' : 'systemAccuracy',
      systemId,
      target: roundToStep(target, 0.01),
      deadline: getCalendarDate(addDays(createdAt, 60)),
      createdAt: new Date(createdAt).toISOString(),
    };
  }
  const endedGoals = sampler.createSeries(endedCount, (fraction, index) => {
    const progress = 0.7 * fraction;
    const systemId = index % 2 === 0 ? null : sampler.pickItem(SYSTEM_IDS);
    const target = systemId
      ? SKILLS[systemId].rate + 0.2
      : 0.42 + 0.18 * progress;
    return createGoal(systemId, target, sampler.getInstant(progress));
  });
  return [
    ...endedGoals,
    createGoal(null, 0.75, addDays(sampler.now, -14)),
    createGoal('reverse', 0.5, addDays(sampler.now, -7)),
  ];
}

/** The entries end with a streak up to yesterday, so today's puzzle is open. */
function createDailyEntries(
  sampler: Sampler,
  dayCount: number,
): RecordData<'dailyEntry'>[] {
  return Array.from({length: dayCount}, (_, index) => dayCount - index)
    .filter(
      age =>
        age <= STREAK_DAY_COUNT ||
        (age > STREAK_DAY_COUNT + 3 && sampler.getRandom() < 0.8),
    )
    .map(age => ({
      date: getUtcDate(
        new Date(sampler.now.getTime() - age * millisecondsInDay),
      ),
      systemId: 'corner5',
      answer: roundToStep(1 + 3 * sampler.getRandom(), 0.1),
      directionRad: roundToStep(sampler.getRandom(), 0.01),
      correct: sampler.getRandom() < 0.6,
    }));
}

/** Returns the records of one improving player. The same arguments give the same records. */
export function createSampleRecords(size: SampleSize, now: Date): SeedRecords {
  const counts = SAMPLE_COUNTS[size];
  const sampler = new Sampler(now, counts.day);
  const positions = sampler.createSeries(
    counts.position,
    (progress, index) => ({
      ...createPosition(sampler, progress),
      id: `sample-position-${index}`,
    }),
  );
  const dailyEntries = createDailyEntries(sampler, counts.day);
  const entryDates = dailyEntries.map(entry => entry.date);
  const {current, best, freezes} = computeStreak(entryDates, getUtcDate(now));
  return {
    tableProfile: [
      {
        id: PROFILE_ID,
        name: 'Club table 3',
        clothSpeed: 4,
        cushionResponse: 3,
        observedArrivals: null,
        offsets: {},
        cornerPoints: null,
      },
    ],
    position: positions,
    attempt: sampler.createSeries(counts.attempt, (progress, index) =>
      createAttempt(
        sampler,
        progress,
        index % 8 === 0
          ? positions[Math.floor(progress * positions.length)]
          : undefined,
      ),
    ),
    drillResult: sampler.createSeries(counts.drillResult, progress =>
      createDrillResult(sampler, progress),
    ),
    game: sampler.createSeries(counts.game, progress =>
      createGame(sampler, progress),
    ),
    goal: createGoals(sampler, counts.endedGoal),
    dailyEntry: dailyEntries,
    streak: [
      {current, best, freezes, lastDate: entryDates[entryDates.length - 1]},
    ],
  };
}
