import {suggestDrill} from 'domain/drills/catalogue';
import {ATTEMPT, GAME} from 'testing/recordFixtures';
import {expect, test} from './support/fixtures';
import {chooseOption, fillScore, pickDate, TODAY} from './support/tracking';

const GOAL = {
  metric: 'average',
  systemId: null,
  target: 0.6,
  deadline: '2027-01-31',
  createdAt: '2027-01-10T21:00:00.000Z',
};

async function launchOnProgress(app, records) {
  await app.launch({records, environment: {date: TODAY}});
  await app.openTab('Progress');
}

async function logGame(app, points) {
  await app.openTab('History');
  await app.press('Log a game');
  await fillScore(app, points, '40');
  await app.press('Save');
  await app.openTab('Progress');
}

test('accuracy is a dash below five attempts', async ({app, page}) => {
  const made = {...ATTEMPT, made: true, missType: null};
  await launchOnProgress(app, {
    attempt: [
      ...Array(4).fill(made),
      ...Array(5).fill({...made, systemId: 'plus'}),
    ],
  });
  await expect(page.getByRole('group', {name: 'Corner-5'})).toContainText('—');
  await expect(page.getByRole('group', {name: 'Plus'})).toContainText('100%');
});

test('three miss patterns are shown, and each opens a suggested drill', async ({
  app,
  page,
}) => {
  const systemIds = ['corner5', 'plus', 'reverse', 'ticky'];
  await launchOnProgress(app, {
    attempt: systemIds.flatMap((systemId, index) =>
      Array(12 - index).fill({...ATTEMPT, systemId}),
    ),
  });
  const drillButtons = page.getByRole('button', {name: 'Drill it'});
  await expect(drillButtons).toHaveCount(3);
  await drillButtons.first().click();
  const drill = suggestDrill('corner5', 'short');
  await expect(
    app.getControl('heading', app.t(`drills.${drill.id}.name`)),
  ).toBeVisible();
});

test('the period changes the chart and its text equivalent', async ({app}) => {
  await launchOnProgress(app, {
    game: [{...GAME, date: '2026-06-01', points: 10}, GAME],
  });
  await app.getControl('radio', '1 yr').click();
  await expect(
    app.getText('From 0.250 on Jun 1, 2026 to 0.375 on Jan 10, 2027.'),
  ).toBeVisible();
  await expect(app.getControl('img', /Jun 1, 2026: 0\.250/)).toBeVisible();
});

test('touching the chart shows the nearest point', async ({app, page}) => {
  await launchOnProgress(app, {
    game: [{...GAME, date: '2026-12-01', points: 10}, GAME],
  });
  await app.getControl('img', /^Average/).hover({position: {x: 50, y: 80}});
  await page.mouse.down();
  await expect(app.getText('Dec 1, 2026 · 0.250')).toBeVisible();
});

test.describe('a goal', () => {
  test('accepts a decimal comma', async ({app}) => {
    await launchOnProgress(app, {game: [GAME]});
    await app.press('Add a goal');
    await app.fill('Target average', '0,7');
    await app.press('Save');
    await expect(
      app.getControl(
        'button',
        'Average 0.700, Active, Now 0.500 · due Apr 11, 2027',
      ),
    ).toBeVisible();
  });

  test('refuses a target that is invalid or already reached, and a past deadline', async ({
    app,
  }) => {
    await launchOnProgress(app, {game: [GAME]});
    await app.press('Add a goal');
    await app.fill('Target average', '-1');
    await app.press('Save');
    await expect(app.getText('Enter a number from 0.001 to 10.')).toBeVisible();
    await app.fill('Target average', '0.5');
    await expect(
      app.getText('You are already at 0.500. Aim higher.'),
    ).toBeVisible();
    await pickDate(app, 'Deadline', '2027-01-10');
    await expect(app.getText('Choose today or a later day.')).toBeVisible();
  });

  test('can be an accuracy typed with a percent sign', async ({app}) => {
    await launchOnProgress(app, {});
    await app.press('Add a goal');
    await app.getControl('radio', 'Accuracy').click();
    await chooseOption(app, 'System, ', 'Ticky');
    await app.fill('Target accuracy (%)', '%57');
    await app.press('Save');
    await app.pressRow('Ticky accuracy 57%, Active');
    await expect(app.getControl('textbox', 'Target accuracy (%)')).toHaveValue(
      '57',
    );
  });

  test('stays met after a poor game', async ({app}) => {
    await launchOnProgress(app, {game: [GAME], goal: [GOAL]});
    await logGame(app, '30');
    await logGame(app, '0');
    await expect(
      app.getControl(
        'button',
        'Average 0.600, Met, Reached 0.625 on Jan 11, 2027',
      ),
    ).toBeVisible();
  });

  test('expires, and is active again with a later deadline', async ({app}) => {
    await launchOnProgress(app, {
      game: [GAME],
      goal: [{...GOAL, deadline: '2027-01-10'}],
    });
    await app.pressRow('Average 0.600, Expired');
    await pickDate(app, 'Deadline', '2027-02-01');
    await app.press('Save');
    await expect(
      app.getControl('button', /^Average 0\.600, Active/),
    ).toBeVisible();
  });

  test('can be deleted', async ({app}) => {
    await launchOnProgress(app, {goal: [GOAL]});
    await app.pressRow('Average 0.600');
    await app.press('Delete goal');
    await app.press('Delete');
    await expect(app.getControl('button', 'Log your first game')).toBeVisible();
    await expect(app.getText('Watch your game grow')).toBeVisible();
  });
});
