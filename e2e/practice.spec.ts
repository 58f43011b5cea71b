import {expect, test} from './support/fixtures';
import {
  getDrillCard,
  openDrill,
  openPracticeSection,
  recordAttempts,
} from './support/practice';
import {CLUB_PROFILE, getProfileRow} from './support/tableProfiles';

test('ending the app in a drill loses no attempt', async ({app}) => {
  await app.launch();
  await openDrill(app, 'ticky-2');
  await recordAttempts(app, 'made', 3);
  await recordAttempts(app, 'thin', 1);
  await app.restart();
  await app.pressRow('Pick up where you stopped');
  await expect(app.getText('Attempt 5 of 10')).toBeVisible();
  await expect(app.getControl('img', '3 of 4 made')).toBeVisible();
});

test('a double tap on the tenth attempt shows one result and starts nothing', async ({
  app,
}) => {
  await app.launch();
  await openDrill(app, 'plus-1');
  await recordAttempts(app, 'made', 9);
  await app.getControl('button', 'Made').dblclick();
  await expect(app.getControl('heading', 'Gold star')).toBeVisible();
  await app.press('Play again');
  await expect(app.getText('Attempt 1 of 10')).toBeVisible();
});

test('the tenth attempt can be undone from the result', async ({app}) => {
  await app.launch();
  await openDrill(app, 'plus-1');
  await recordAttempts(app, 'long', 5);
  await recordAttempts(app, 'made', 5);
  await app.press('Undo the last attempt');
  await recordAttempts(app, 'kiss', 1);
  await expect(app.getText('Your best: 4/10')).toBeVisible();
});

test('the result of a plan drill leads to the next one, and the plan shows it done', async ({
  app,
}) => {
  await app.launch({environment: {date: '2027-01-11'}});
  await app.pressRow('Next in your plan');
  await recordAttempts(app, 'made', 10);
  await app.pressRow('Next in your plan');
  await expect(
    app.getControl('heading', app.t('drills.plus-2.name')),
  ).toBeVisible();
  await app.press('Close');
  await app.openTab('Practice');
  await expect(app.getText('1 of 5 done')).toBeVisible();
  await expect(getDrillCard(app, 'plus-1')).toHaveAccessibleName(/Done$/);
});

test('the library filters by level and system', async ({app}) => {
  await app.launch();
  await openPracticeSection(app, 'library');
  await app.pressRow('All levels');
  await app.getControl('radio', 'Advanced').click();
  await app.pressRow('All systems');
  await app.getControl('radio', 'Ticky').click();
  const cards = app.page.getByRole('button', {name: ' · '});
  await expect(cards).toHaveCount(2);
  await expect(cards).toContainText(['Ticky · Advanced', 'Ticky · Advanced']);
});

test('the Weekly Focus card opens its system', async ({app}) => {
  await app.launch({environment: {date: '2027-01-11'}});
  await app.pressRow('Weekly Focus, Plus');
  await expect(app.getControl('heading', 'Plus')).toBeVisible();
});

test('a drill shows the aim for the chosen table', async ({app}) => {
  const profile = {...CLUB_PROFILE, offsets: {corner5: 0.5}};
  await app.launch({records: {tableProfile: [profile]}});
  await openDrill(app, 'corner5-1');
  await expect(app.getControl('group', /^Aim, 3\.0,/)).toBeVisible();
  await app.pressRow('Standard table');
  await getProfileRow(app, profile.name).click();
  await app.goBack();
  await expect(app.getControl('group', /^Aim, 3\.5,/)).toBeVisible();
});
