import {expect, test} from './support/fixtures';
import {openLesson} from './support/lessons';
import {getAimValue, solvePosition} from './support/solveEditor';

test('"Try it" opens the example, which solves to the lesson’s aim', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await openLesson(app, 'corner5');
  await expect(app.getText('start 5.0 − arrival 2.0 = 3.0')).toBeVisible();

  await app.press('Try it');
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.0');
});

test('a lesson counts in the player’s notation', async ({app}) => {
  await app.launch({settings: {notation: 'tens'}});
  await app.openTab('Solve');
  await openLesson(app, 'corner5');

  await expect(app.getText('start 50 − arrival 20 = 30')).toBeVisible();
  await expect(app.getText(/The corner is 50\. .* takes off 5;/)).toBeVisible();
});
