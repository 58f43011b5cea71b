import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {expect, test} from '../support/fixtures';
import {
  chooseSystem,
  dragBalls,
  getAimValue,
  solvePosition,
} from '../support/solveEditor';

test('acceptance 2: start 5 and arrival 2 give Corner-5 aim 3, with its formula', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.corner5);
  await solvePosition(app);

  await expect(app.getControl('heading', 'Corner-5')).toBeVisible();
  await expect(getAimValue(app)).toHaveText('3.0');
  await expect(app.getText('start 5.0 − arrival 2.0 = 3.0')).toBeVisible();
  await app.press('Assumptions & source');
  await expect(app.getText('aim = start − arrival')).toBeVisible();
});

test('acceptance 3: a 30° cut is a thickness of 0.50', async ({app}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.ballFirst);
  await chooseSystem(app, 'ballFirst');
  await solvePosition(app);

  await expect(getAimValue(app)).toHaveText('0.50');
  await expect(app.getText('30° cut')).toBeVisible();
});

test('acceptance 4: a kiss gets a warning and a highlighted alternative system', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.kiss);
  await solvePosition(app);

  await expect(app.getText(/^The natural shot kisses/)).toBeVisible();
  await expect(app.getText(/^Corner-5 is clean, \d+%$/)).toBeVisible();
  await app.press('Show kiss');
  await expect(app.getControl('button', /^Corner-5, Aim/)).toContainText(
    'No kiss',
  );
});

test('acceptance 5: Compare lists every system and flags those out of range', async ({
  app,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBalls(app, EXAMPLE_LAYOUTS.corner5);
  await solvePosition(app);
  await app.press('Compare');

  for (const systemId of SYSTEM_IDS) {
    await expect(
      app.getControl(
        'radio',
        new RegExp(`^${app.t(`common.systems.${systemId}`)}, `),
      ),
    ).toBeVisible();
  }
  await expect(app.getControl('radio', /^Ticky, /)).toContainText(
    'Outside range',
  );
  await expect(app.getControl('radio', /^Corner-5, /)).not.toContainText(
    'Outside range',
  );
});
