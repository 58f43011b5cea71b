import {createEntry} from 'domain/daily/answer';
import {getPuzzle} from 'domain/daily/puzzle';
import {
  convertDateToDayNumber,
  convertDayNumberToDate,
} from 'domain/daily/utcDate';
import {DRILLS, findDrill, type DrillId} from 'domain/drills/catalogue';
import {getStar} from 'domain/drills/stars';
import type {MissType} from 'domain/records/schemas';
import type {SystemId} from 'domain/systems/systemIds';
import type {AppDriver} from './AppDriver';

export async function openPracticeSection(
  app: AppDriver,
  section: 'plan' | 'sets' | 'library',
) {
  await app.openTab('Practice');
  await app
    .getControl(
      'radio',
      app.t(`practice.sections.${section}`, {total: DRILLS.length}),
    )
    .click();
}

export async function openDrill(app: AppDriver, drillId: DrillId) {
  await openPracticeSection(app, 'sets');
  await app.pressRow(
    `${app.t(`common.systems.${findDrill(drillId)!.systemId}`)}, `,
  );
  await getDrillCard(app, drillId).click();
}

export function getDrillCard(app: AppDriver, drillId: DrillId) {
  return app.page
    .getByRole('button', {name: `, ${app.t(`drills.${drillId}.name`)},`})
    .last();
}

export async function recordAttempts(
  app: AppDriver,
  outcome: 'made' | MissType,
  count: number,
) {
  for (let index = 0; index < count; index++) {
    await app.press(
      outcome === 'made'
        ? app.t('common.made')
        : `${app.t('common.missed')}, ${app.t(`common.missTypes.${outcome}`)}`,
    );
  }
}

export function createDrillResult(
  drillId: DrillId,
  made: number,
  date: string,
  missType: MissType = 'short',
) {
  return {
    drillId,
    systemId: findDrill(drillId)!.systemId,
    date: `${date}T00:00:00.000Z`,
    made,
    missTypes: Array(10 - made).fill(missType),
    star: getStar(made),
  };
}

export function createCorrectEntry(date: string) {
  return createEntry(date, getPuzzle(date).answers[0]);
}

/** Returns the first date from `firstDate` whose puzzle was chosen for `systemId`. */
export function findPuzzleDate(firstDate: string, systemId: SystemId) {
  for (let day = convertDateToDayNumber(firstDate); ; day++) {
    const date = convertDayNumberToDate(day);
    if (getPuzzle(date).answers[0].systemId === systemId) {
      return date;
    }
  }
}

export async function startDailyAnswer(app: AppDriver, systemId: SystemId) {
  await app.press(app.t('home.findShot'));
  await app.pressRow(
    `${app.t(`common.systems.${systemId}`)}, ${app.t(`solve.summaries.${systemId}`)}`,
  );
}

/** Answers the current puzzle with the initial aim, and returns to Home. */
export async function submitAnyAnswer(app: AppDriver) {
  await startDailyAnswer(app, 'corner5');
  await app.press(app.t('daily.submit'));
  await app.goBack();
}

export function getStreakCount(app: AppDriver, count: number) {
  return app.getControl('group', `${count} ${app.t('daily.streak.unit')}`);
}
