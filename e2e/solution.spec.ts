import {expect, test} from './support/fixtures';
import {
  chooseSystem,
  getAimValue,
  getDiagram,
  launchWithExample,
  solvePosition,
} from './support/solveEditor';

test('a fixed speed constrains the shot', async ({app}) => {
  await launchWithExample(app, 'corner5');
  await app.press('Spin, speed and thickness');
  await app.getControl('switch', 'Choose the speed').click();
  await app.press('Increase: Speed');
  await app.press('Done');
  await solvePosition(app);
  await expect(app.getControl('group', /^Speed, 3 of 5/)).toBeVisible();
});

test('an out-of-range system offers the best one', async ({app}) => {
  await launchWithExample(app, 'corner5');
  await chooseSystem(app, 'ticky');
  await solvePosition(app);
  await app.press('Show the best');
  await expect(app.getControl('heading', 'Corner-5')).toBeVisible();
});

test('the swap offer solves with the other ball first', async ({app}) => {
  await app.launch();
  await app.openTab('Solve');
  await solvePosition(app);
  await app.press('Swap');
  await expect(getDiagram(app)).toHaveAccessibleName(/First ball, yellow/);
});

test('the tens notation scales the arithmetic', async ({app}) => {
  await app.launch({settings: {notation: 'tens'}});
  await app.openTab('Solve');
  await app.press('Examples');
  await app.pressRow('Corner-5');
  await solvePosition(app);
  await expect(app.getText('start 50 − arrival 20 = 30')).toBeVisible();
});

test.describe('with the Corner-5 example solved', () => {
  test.beforeEach(async ({app}) => {
    await launchWithExample(app, 'corner5');
    await solvePosition(app);
  });

  test('playback moves the cue ball', async ({app}) => {
    await app.press('Play the shot');
    const cueBall = app.page.getByTestId('moving-ball-0');
    const start = (await cueBall.boundingBox())!;
    await expect
      .poll(async () => (await cueBall.boundingBox())!.y - start.y)
      .toBeGreaterThan(20);
  });

  test('a Compare row redraws the diagram', async ({app}) => {
    await app.press('Compare');
    const description = await getDiagram(app).getAttribute('aria-label');
    await app.getControl('radio', /^Ball-first, /).click();
    await expect(getDiagram(app)).not.toHaveAccessibleName(description!);
  });

  test('a system chosen in Compare opens on Solution', async ({app}) => {
    await app.press('Compare');
    await app.getControl('radio', /^Ball-first, /).click();
    await app.press('Use Ball-first');
    await expect(app.getControl('heading', 'Ball-first')).toBeVisible();
  });

  test('What if shows the kiss that follows without side spin', async ({
    app,
  }) => {
    await app.press('What if I play it differently?');
    await expect(app.getText('It is a point.')).toBeVisible();
    for (let step = 0; step < 5; step++) {
      await app.press('Move the tip right');
    }
    await expect(app.getText('The shot has a kiss.')).toBeVisible();
  });

  test('leaving What if returns to the recommended shot', async ({app}) => {
    await app.press('What if I play it differently?');
    await app.press('Increase: Aim');
    await app.press('Back to the recommended shot');
    await expect(getAimValue(app)).toHaveText('3.0');
  });

  test('a saved position appears in History with its note', async ({app}) => {
    await app.press('Save position');
    await app.fill('Note', '<b>Club final</b>');
    await app.press('Save');
    await app.goBack();
    await app.openTab('History');
    await app.page.getByRole('radio', {name: 'Positions'}).click();
    await expect(app.getText('<b>Club final</b>')).toBeVisible();
  });

  test('an over-long note is refused at the field', async ({app}) => {
    await app.press('Save position');
    await app.fill('Note', 'x'.repeat(2001));
    await expect(app.page.getByRole('alert')).toContainText(
      'at most 2,000 characters',
    );
  });

  test('an unsaved note is not discarded without a question', async ({app}) => {
    await app.press('Save position');
    await app.fill('Note', 'Thin hit');
    await app.press('Close');
    await app.goBack();
    await expect(
      app.getControl('heading', 'Discard your changes?'),
    ).toBeVisible();
  });

  test('logged attempts count toward the system’s accuracy', async ({app}) => {
    for (const result of ['Made', 'Made', 'Made', 'Short', 'Kiss']) {
      await app.press('Log attempt');
      await app.press(result);
    }
    await app.goBack();
    await app.openTab('Progress');
    await expect(app.getText('60%')).toBeVisible();
  });
});
