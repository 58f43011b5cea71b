import {expect, test} from './support/fixtures';
import {
  CLUB_PROFILE,
  getOffsetRow,
  getProfileRow,
  launchWithClubTable,
  markAllArrivals,
  markArrival,
  openTableProfiles,
  saveOffset,
} from './support/tableProfiles';

test('editing the standard table creates and chooses a copy', async ({app}) => {
  await app.launch();
  await app.openTab('Solve');
  await openTableProfiles(app);
  await app.press('Edit Standard table');
  await app.press('Increase: Cloth speed');
  await app.press('Save');

  await expect(getProfileRow(app, 'My table')).toBeChecked();
  await app.press('Edit My table');
  await expect(app.getText('Fast (4/5)')).toBeVisible();
});

test('deleting the chosen table returns to the standard table', async ({
  app,
}) => {
  await launchWithClubTable(app);
  await app.press(`Edit ${CLUB_PROFILE.name}`);
  await app.press('Delete table');
  await app.press('Delete');

  await expect(getProfileRow(app, 'Standard table')).toBeChecked();
  await expect(getProfileRow(app, CLUB_PROFILE.name)).toHaveCount(0);
});

test('an offset is typed in the player’s notation', async ({app}) => {
  await app.launch({settings: {notation: 'tens'}});
  await app.openTab('Solve');
  await openTableProfiles(app);
  await saveOffset(app, 'plus', ' -2,5 ');
  await expect(getOffsetRow(app, 'plus')).toHaveAccessibleName(
    'Plus, −2.5, Set by hand',
  );
});

test('an offset beyond the limit is refused and kept', async ({app}) => {
  await launchWithClubTable(app);
  await saveOffset(app, 'corner5', '5');
  await expect(app.getText('Enter a number from -2 to 2.')).toBeVisible();
  await expect(app.getControl('textbox', 'Offset in diamonds')).toHaveValue(
    '5',
  );
});

test('shots that all arrive long raise the Corner-5 aim', async ({app}) => {
  await launchWithClubTable(app);
  await app.press('Calibrate');
  await markAllArrivals(app, [0.3, 0.3, 0.3]);
  await expect(app.getText('This table plays long')).toBeVisible();
  await app.press('Save calibration');

  await expect(getOffsetRow(app, 'corner5')).toHaveAccessibleName(
    /^Corner-5, \+0\.[234]\d?$/,
  );
});

test('the offset typed on a calibrated table is the total', async ({app}) => {
  await launchWithClubTable(app);
  await app.press('Calibrate');
  await markAllArrivals(app, [0.3, 0.3, 0.3]);
  await app.press('Save calibration');
  await saveOffset(app, 'corner5', '0.5');

  await expect(getOffsetRow(app, 'corner5')).toHaveAccessibleName(
    'Corner-5, +0.5, Set by hand',
  );
});

test('an arrival can be marked without touching the diagram', async ({app}) => {
  await launchWithClubTable(app);
  await app.press('Calibrate');
  await app.press('Decrease: Your arrival');
  await expect(app.getText(/\(0\.1 short\)$/)).toBeVisible();
});

test('leaving a calibration asks before discarding the marks', async ({
  app,
}) => {
  await launchWithClubTable(app);
  await app.press('Calibrate');
  await markArrival(app, 0, 0.3);
  await app.press('Close');
  await app.press('Keep editing');
  await expect(app.getText(/\(0\.3 long\)$/)).toBeVisible();
});
