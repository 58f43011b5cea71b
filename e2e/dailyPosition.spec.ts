import {
  createProjection,
  projectPoint,
} from 'components/TableDiagram/projection';
import {getPuzzle} from 'domain/daily/puzzle';
import {getAimPoint} from 'domain/systems/aim';
import type {RailAim} from 'domain/systems/types';
import {HORIZONTAL_VIEW} from 'domain/table/tableView';
import {expect, test} from './support/fixtures';
import {
  createCorrectEntry,
  findPuzzleDate,
  getStreakCount,
  startDailyAnswer,
} from './support/practice';
import {getDiagram} from './support/solveEditor';

const DATE = findPuzzleDate('2027-03-01', 'corner5');
const ANSWER = getPuzzle(DATE).answers[0] as RailAim;

test('a touch on the answer’s diamond is correct, and reopening shows the result', async ({
  app,
}) => {
  await app.launch({environment: {date: DATE}});
  await startDailyAnswer(app, 'corner5');
  const box = (await getDiagram(app).boundingBox())!;
  const {x, y} = projectPoint(
    createProjection(HORIZONTAL_VIEW, box.width, false),
    getAimPoint(ANSWER),
  );
  await app.page.mouse.click(box.x + x, box.y + y);
  await expect(
    app.getControl('group', new RegExp(`^Aim, ${ANSWER.value.toFixed(1)},`)),
  ).toBeVisible();
  await app.press('Submit answer');
  await expect(app.getText('Your shot scores.')).toBeVisible();

  await app.restart();
  await app.press('See the solution');
  await expect(app.getControl('heading', 'Correct')).toBeVisible();
  await expect(app.getControl('heading', 'Solution: Corner-5')).toBeVisible();
});

test('the hint and the labelled controls alone reach the answer', async ({
  app,
}) => {
  await app.launch({environment: {date: DATE}});
  await app.press('Find the shot');
  await app.press('Show a hint');
  const {isXFlipped, isYFlipped} = ANSWER.orientation;
  await app
    .getControl(
      'radio',
      `${isYFlipped ? 'Bottom' : 'Top'} ${isXFlipped ? 'right' : 'left'}`,
    )
    .click();
  const initialValue = parseFloat(
    (await app.getControl('slider', 'Aim').getAttribute('aria-valuetext'))!,
  );
  const stepCount = Math.round((ANSWER.value - initialValue) * 10);
  for (let index = 0; index < Math.abs(stepCount); index++) {
    await app.press(stepCount > 0 ? 'Increase: Aim' : 'Decrease: Aim');
  }
  await app.press('Submit answer');
  await expect(app.getText('Your shot scores.')).toBeVisible();
});

test('a double tap on Submit makes one entry and stays on the result', async ({
  app,
}) => {
  await app.launch({environment: {date: DATE}});
  await startDailyAnswer(app, 'plus');
  await app.getControl('button', 'Submit answer').dblclick();
  await expect(app.getControl('heading', 'Your shot: Plus')).toBeVisible();
  await app.goBack();
  await expect(getStreakCount(app, 1)).toBeVisible();
});

test('Home rolls over at midnight UTC', async ({app, page}) => {
  await page.clock.install({time: '2027-01-10T23:55:00Z'});
  await app.launch({records: {dailyEntry: [createCorrectEntry('2027-01-10')]}});
  await expect(app.getControl('button', 'See the solution')).toBeVisible();
  await page.clock.fastForward('05:00');
  await expect(app.getControl('button', 'Find the shot')).toBeVisible();
  await expect(app.getControl('button', /^Weekly Focus, Plus/)).toBeVisible();
});

test('Home rolls over on return to the foreground', async ({app, page}) => {
  await app.launch({
    environment: {date: '2027-01-10'},
    records: {dailyEntry: [createCorrectEntry('2027-01-10')]},
  });
  await app.updateEnvironment({date: '2027-01-11'});
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(app.getControl('button', 'Find the shot')).toBeVisible({
    timeout: 2000,
  });
});

test('a clock set back keeps the streak and offers no second entry', async ({
  app,
}) => {
  await app.launch({
    environment: {date: '2027-03-02'},
    records: {
      dailyEntry: ['2027-03-01', '2027-03-03', '2027-03-04'].map(
        createCorrectEntry,
      ),
    },
  });
  await expect(getStreakCount(app, 3)).toBeVisible();
  await app.press('See the solution');
  await expect(app.getText('Check your phone’s date')).toBeVisible();
});

test('an answer from a clock that was years ahead can be deleted', async ({
  app,
}) => {
  await app.launch({
    environment: {date: DATE},
    records: {dailyEntry: [createCorrectEntry('2031-01-01')]},
  });
  await app.press('See the solution');
  await app.press('My phone’s date is right');
  await app.press('Delete');
  await expect(app.getText('How would you play it?')).toBeVisible();
});
