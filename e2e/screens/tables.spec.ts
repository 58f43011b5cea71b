import {expect, test} from '../support/fixtures';
import {
  CLUB_PROFILE,
  getOffsetRow,
  launchWithClubTable,
  markAllArrivals,
  markArrival,
  openTableProfiles,
} from '../support/tableProfiles';

test('a table and an offset are edited', async ({app, inspectScreen}) => {
  await app.launch();
  await app.openTab('Solve');
  await openTableProfiles(app);
  await expect(app.getText(app.t('tables.intro'))).toBeVisible();
  await inspectScreen('tables-new-install');

  await app.press(app.t('tables.add'));
  await app.press(app.t('common.save'));
  await expect(app.getText(app.t('common.validation.required'))).toBeVisible();
  await inspectScreen('tables-form-error');

  await app.fill(app.t('tables.form.name'), CLUB_PROFILE.name);
  await app.press(app.t('common.save'));
  await getOffsetRow(app, 'corner5').click();
  await app.press(
    app.t('common.increase', {label: app.t('tables.offsets.adjust')}),
  );
  await expect(app.getText(app.t('tables.offsets.reset'))).toBeVisible();
  await inspectScreen('tables-offset');

  await app.press(app.t('common.save'));
  await app.press(app.t('tables.editNamed', {name: CLUB_PROFILE.name}));
  await app.press(app.t('tables.form.delete'));
  await expect(app.getText(app.t('tables.form.deleteTitle'))).toBeVisible();
  await inspectScreen('tables-delete');
});

test('a table is calibrated', async ({app, inspectScreen}) => {
  await launchWithClubTable(app, {offsets: {plus: -0.2}});
  await app.press(app.t('tables.calibration.start'));
  await markArrival(app, 0, 0.4);
  await inspectScreen('calibration-shot');

  await markAllArrivals(app, [0.4, -1, 0.4]);
  await expect(
    app.getText(app.t('tables.calibration.inconsistent.title')),
  ).toBeVisible();
  await inspectScreen('calibration-inconsistent');

  await app.press(app.t('tables.calibration.inconsistent.action', {number: 2}));
  await markArrival(app, 1, 0.4);
  await inspectScreen('calibration-repeat');
  await app.press(app.t('tables.calibration.finish'));
  await expect(
    app.getControl('button', app.t('tables.calibration.save')),
  ).toBeVisible();
  await inspectScreen('calibration-result');

  await app.press(app.t('tables.calibration.save'));
  await getOffsetRow(app, 'umbrella').scrollIntoViewIfNeeded();
  await inspectScreen('tables-calibrated');
});
