import {createEntry} from 'domain/daily/answer';
import {getPuzzle} from 'domain/daily/puzzle';
import {setAimValue} from 'domain/systems/aim';
import {expect, test} from '../support/fixtures';
import {
  createCorrectEntry,
  createDrillResult,
  findPuzzleDate,
  getDrillCard,
  openDrill,
  openPracticeSection,
  recordAttempts,
  startDailyAnswer,
} from '../support/practice';

const DATE = '2027-03-10';
const RECORDS = {
  dailyEntry: ['03', '04', '05', '06', '08', '09'].map(day =>
    createCorrectEntry(`2027-03-${day}`),
  ),
  drillResult: [
    createDrillResult('ballFirst-1', 9, '2027-03-01'),
    createDrillResult('ballFirst-2', 7, '2027-03-01'),
    createDrillResult('ballFirst-3', 5, '2027-03-02'),
    createDrillResult('corner5-1', 2, '2027-03-02'),
    createDrillResult('plus-1', 5, '2027-03-03', 'long'),
  ],
};

test('Home on the first launch', async ({app, inspectScreen}) => {
  await app.launch({environment: {date: DATE}});
  await inspectScreen('home-new');
  await app.getText(app.t('home.nextInPlan')).scrollIntoViewIfNeeded();
  await inspectScreen('home-new-below');
  await app.openTab('Practice');
  await inspectScreen('practice-plan-new');
});

test('Home and Practice with records', async ({app, inspectScreen}) => {
  await app.launch({environment: {date: DATE}, records: RECORDS});
  await inspectScreen('home');
  await app.openTab('Practice');
  await inspectScreen('practice-plan');
  await openPracticeSection(app, 'library');
  await expect(getDrillCard(app, 'ballFirst-1')).toBeVisible();
  await inspectScreen('practice-library');
  await app.pressRow(app.t('practice.filters.allLevels'));
  await inspectScreen('practice-filter');
  await app.getControl('radio', app.t('practice.levels.easy')).click();
  await app.pressRow(app.t('practice.filters.allSystems'));
  await app.getControl('radio', app.t('common.systems.crossTable')).click();
  await expect(app.getText(app.t('practice.filters.emptyTitle'))).toBeVisible();
  await inspectScreen('practice-library-empty');
  await openPracticeSection(app, 'sets');
  await inspectScreen('practice-sets');
  await app.pressRow(app.t('common.systems.ballFirst'));
  await inspectScreen('practice-set');
});

test('a drill from set-up to result', async ({app, inspectScreen}) => {
  await app.launch({environment: {date: DATE}, records: RECORDS});
  await openDrill(app, 'corner5-1');
  await inspectScreen('drill');
  await recordAttempts(app, 'made', 5);
  await recordAttempts(app, 'short', 2);
  await app.getText(app.t('practice.setup.note')).scrollIntoViewIfNeeded();
  await inspectScreen('drill-setup');
  await recordAttempts(app, 'long', 1);
  await recordAttempts(app, 'made', 2);
  await expect(
    app.getControl('button', app.t('practice.result.repeat')),
  ).toBeEnabled();
  await inspectScreen('drill-result');
});

test('an unfinished ball-first drill', async ({app, inspectScreen}) => {
  await app.launch({
    environment: {date: DATE},
    records: {...RECORDS, dailyEntry: [createCorrectEntry(DATE)]},
  });
  await openDrill(app, 'ballFirst-2');
  await recordAttempts(app, 'made', 3);
  await inspectScreen('drill-ball-first');
  await app.press(app.t('common.close'));
  await app.goBack();
  await app.openTab('Home');
  await inspectScreen('home-answered');
});

test('the Daily Position from question to reveal', async ({
  app,
  inspectScreen,
}) => {
  await app.launch({
    environment: {date: findPuzzleDate(DATE, 'corner5')},
    records: RECORDS,
  });
  await app.press(app.t('home.findShot'));
  await inspectScreen('daily-question');
  await app.goBack();
  await startDailyAnswer(app, 'ballFirst');
  await inspectScreen('daily-aim-ball-first');
  await app.press(app.t('daily.changeSystem'));
  await app.page
    .getByRole('radio', {name: app.t('common.systems.corner5')})
    .click();
  await inspectScreen('daily-aim');
  await app.press(app.t('daily.submit'));
  await expect(app.getControl('button', app.t('shot.play'))).toBeVisible();
  await inspectScreen('daily-reveal');
  await app.getText(app.t('daily.streak.unit')).scrollIntoViewIfNeeded();
  await inspectScreen('daily-reveal-below');
});

test('a close answer, seen with the clock set back', async ({
  app,
  inspectScreen,
}) => {
  const date = findPuzzleDate('2027-04-01', 'corner5');
  const [answer] = getPuzzle(date).answers;
  await app.launch({
    environment: {date},
    records: {
      dailyEntry: [createEntry(date, setAimValue(answer, answer.value + 0.4))],
    },
  });
  await app.press(app.t('home.seeResult'));
  await expect(app.getText(app.t('daily.closeEnough'))).toBeVisible();
  await inspectScreen('daily-close');
  await app.updateEnvironment({date: DATE});
  await app.restart();
  await app.press(app.t('home.seeResult'));
  await inspectScreen('daily-clock');
});
