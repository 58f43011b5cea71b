import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {convertDiamondsToMetres} from 'domain/table/coordinates';
import {BREAK_LAYOUT} from 'domain/table/placement';
import {expect, test} from './support/fixtures';
import {
  chooseSystem,
  dragBall,
  expectBall,
  getDiagram,
  getPagePoint,
  holdDrag,
  openExample,
} from './support/solveEditor';

const BREAK_CUE_BALL =
  'Cue ball, white: 2.5 diamonds from the left, 2.0 from the bottom.';

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.openTab('Solve');
});

test('three taps place the three balls in order', async ({app}) => {
  for (const diamonds of [
    {x: 1, y: 3},
    {x: 4, y: 1},
    {x: 7, y: 3.5},
  ]) {
    const {x, y} = await getPagePoint(app, convertDiamondsToMetres(diamonds));
    await app.page.mouse.click(x, y);
  }
  await expect(getDiagram(app)).toHaveAccessibleName(
    'Cue ball, white: 1.0 diamonds from the left, 1.0 from the bottom. ' +
      'First ball, red: 3.0 diamonds from the left, 4.0 from the bottom. ' +
      'Second ball, yellow: 0.5 diamonds from the left, 7.0 from the bottom.',
  );
});

test('a drop on another ball snaps back with a message', async ({app}) => {
  await dragBall(app, BREAK_LAYOUT[0], BREAK_LAYOUT[1]);
  await expect(app.getText('Another ball is already there.')).toBeVisible();
  await expectBall(app, BREAK_CUE_BALL);
});

test('a drop off the table snaps back with a message', async ({app}) => {
  await dragBall(app, BREAK_LAYOUT[0], {x: 1, y: -0.25});
  await expect(app.getText('Keep the ball inside the cushions.')).toBeVisible();
  await expectBall(app, BREAK_CUE_BALL);
});

test('a nudge moves the selected ball by 0.02 diamond', async ({app}) => {
  await app.press('Nudge');
  await app.press('Nudge the ball up');
  await expect(app.getText('2.51 from left, 2.02 from bottom')).toBeVisible();
});

test('typed coordinates accept a decimal comma', async ({app}) => {
  await app.press('Nudge');
  await app.press('Type the ball’s position');
  await app.fill('Diamonds from the left (0–4)', ' 0,5 ');
  await app.fill('Diamonds from the bottom (0–8)', '7');
  await app.press('Place the ball');
  await expectBall(
    app,
    'Cue ball, white: 0.5 diamonds from the left, 7.0 from the bottom.',
  );
});

test('turning the view shows the balls from the other end', async ({app}) => {
  await app.press('Balls and view');
  await app.pressRow('Turn the view 180°');
  await expectBall(
    app,
    'Cue ball, white: 1.5 diamonds from the left, 6.0 from the bottom.',
  );
});

test('the last position is remembered after a restart', async ({app}) => {
  const expected =
    'Cue ball, white: 1.0 diamonds from the left, 5.0 from the bottom.';
  await dragBall(app, BREAK_LAYOUT[0], convertDiamondsToMetres({x: 5, y: 3}));
  await expectBall(app, expected);
  await app.restart();
  await app.openTab('Solve');
  await expectBall(app, expected);
});

test('reset returns the balls to the break', async ({app}) => {
  await openExample(app, 'plus');
  await app.press('Reset to the break');
  await expectBall(app, BREAK_CUE_BALL);
});

test('a system’s start number follows a ball before it is dropped', async ({
  app,
}) => {
  await openExample(app, 'corner5');
  await chooseSystem(app, 'corner5');
  await expect(app.getText(/^start\u00a05\.0 /)).toBeVisible();
  await holdDrag(app, EXAMPLE_LAYOUTS.corner5[0], {x: 2.2, y: 0.1});
  await expect(app.getText(/^start\u00a04\.\d /)).toBeVisible();
});
