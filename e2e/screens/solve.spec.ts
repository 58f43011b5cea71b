import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {BREAK_LAYOUT} from 'domain/table/placement';
import {expect, test} from '../support/fixtures';
import {
  chooseSystem,
  dragBall,
  holdDrag,
  launchWithExample,
  openExample,
  solvePosition,
} from '../support/solveEditor';

test('the table editor and its sheets', async ({app, inspectScreen}) => {
  const {t} = app;
  await app.launch();
  await app.openTab('Solve');
  await inspectScreen('solve');

  const sheetButtons = {
    system: `${t('common.system')}, `,
    table: `${t('solve.table')}, `,
    examples: t('solve.examples'),
    more: t('solve.more.title'),
  };
  for (const [name, buttonName] of Object.entries(sheetButtons)) {
    await app.pressRow(buttonName);
    await inspectScreen(`solve-${name}`);
    await app.press(t('common.close'));
  }

  await app.press(t('solve.stroke.title'));
  for (const name of ['thickness', 'speed', 'spin'] as const) {
    await app.page
      .getByRole('switch', {name: t(`solve.stroke.${name}`)})
      .click();
  }
  await inspectScreen('solve-stroke');
  await app.press(t('common.done'));

  await app.press(t('solve.tools.nudge'));
  await inspectScreen('solve-nudge');
  await app.press(t('solve.coordinates.title'));
  await app.fill(t('solve.coordinates.left'), '9');
  await app.press(t('solve.coordinates.submit'));
  await expect(app.page.getByRole('alert')).toBeVisible();
  await inspectScreen('solve-coordinates');
});

test('a drag and a blocked drop', async ({app, inspectScreen}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBall(app, BREAK_LAYOUT[0], BREAK_LAYOUT[1]);
  await expect(app.getText(app.t('solve.blocked.overlap'))).toBeInViewport({
    ratio: 1,
  });
  await inspectScreen('solve-blocked');

  await app.restart();
  await app.openTab('Solve');
  await openExample(app, 'corner5');
  await chooseSystem(app, 'corner5');
  await holdDrag(app, EXAMPLE_LAYOUTS.corner5[0], {x: 2.2, y: 0.1});
  await inspectScreen('solve-dragging', {isDragging: true});
});

test('a rail-first solution with its panels', async ({app, inspectScreen}) => {
  const {t} = app;
  await launchWithExample(app, 'corner5');
  await solvePosition(app);
  await inspectScreen('solution-corner5');

  await app.press(t('solution.assumptions.title'));
  await app.getText(t('systems.source')).scrollIntoViewIfNeeded();
  await inspectScreen('solution-assumptions');

  await app.press(t('solution.log.title'));
  await inspectScreen('solution-log');
  await app.press(t('common.close'));
  await app.press(t('solution.save.title'));
  await inspectScreen('solution-save');
  await app.press(t('common.close'));

  await app.press(t('solution.whatIf.open'));
  await inspectScreen('what-if');
  await app.press(t('solution.whatIf.leave'));

  await app.press(t('solution.compare.title'));
  await expect(app.page.getByRole('radio')).toHaveCount(8);
  await inspectScreen('compare');
});

test('a ball-first solution with other routes', async ({
  app,
  inspectScreen,
}) => {
  await launchWithExample(app, 'ballFirst');
  await solvePosition(app);
  await inspectScreen('solution-ballFirst');
  const routeButtons = app.page.getByRole('button', {
    name: app.t('shot.thickness'),
  });
  await routeButtons.last().scrollIntoViewIfNeeded();
  await expect(routeButtons.first()).toBeVisible();
  await inspectScreen('solution-routes');
});

for (const systemId of [
  'plus',
  'reverse',
  'crossTable',
  'endRail',
  'ticky',
  'umbrella',
] as const) {
  test(`the ${systemId} example`, async ({app, inspectScreen}) => {
    await launchWithExample(app, systemId);
    await solvePosition(app);
    await expect(
      app.getControl('heading', app.t(`common.systems.${systemId}`)),
    ).toBeVisible();
    await inspectScreen(`solution-${systemId}`);
  });
}

test('a kiss warning', async ({app, inspectScreen}) => {
  await launchWithExample(app, 'kiss');
  await solvePosition(app);
  await inspectScreen('solution-kiss-avoided');
  await app.press(app.t('solution.kiss.showKiss'));
  await expect(
    app.getControl('button', app.t('solution.kiss.showClean')),
  ).toBeVisible();
  await inspectScreen('solution-kiss');
});

test('a system outside its range', async ({app, inspectScreen}) => {
  await launchWithExample(app, 'ballFirst');
  await chooseSystem(app, 'ticky');
  await solvePosition(app);
  await expect(
    app.getControl('button', app.t('solution.noPoint.showBest')),
  ).toBeVisible();
  await inspectScreen('solution-out-of-range');
});

test('no ball-first route from a frozen cue ball', async ({
  app,
  inspectScreen,
}) => {
  await app.launch();
  await app.openTab('Solve');
  await dragBall(app, BREAK_LAYOUT[0], {
    ...BREAK_LAYOUT[1],
    x: BREAK_LAYOUT[1].x - 0.05,
  });
  await chooseSystem(app, 'ballFirst');
  await solvePosition(app);
  await expect(app.getText(app.t('solution.noPoint.frozen'))).toBeVisible();
  await inspectScreen('solution-no-route');
});

test('the solving state', async ({app, inspectScreen}) => {
  await launchWithExample(app, 'ballFirst');
  // Dropping the timer of the solver's next slice holds this state.
  await app.page.evaluate(() => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delay) =>
      callback.name === 'continueSolve' ? 0 : setTimeout(callback, delay);
  });
  await app.press(app.t('solve.submit'));
  await expect(app.getText(app.t('solution.solving'))).toBeVisible();
  await inspectScreen('solution-solving');
});

test('the high-contrast diagram with a path description', async ({
  app,
  inspectScreen,
}) => {
  await app.launch({settings: {isHighContrast: true, isPathSpoken: true}});
  await app.openTab('Solve');
  await inspectScreen('solve-high-contrast');
  await solvePosition(app);
  await expect(app.getText(app.t('solution.pathTitle'))).toBeVisible();
  await inspectScreen('solution-high-contrast');
});
