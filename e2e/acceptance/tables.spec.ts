import {expect, test} from '../support/fixtures';
import {
  getAimValue,
  launchWithExample,
  solvePosition,
} from '../support/solveEditor';
import {openTableProfiles, saveOffset} from '../support/tableProfiles';

test('acceptance 6: a Corner-5 offset of +0.5 shifts the aim by 0.5', async ({
  app,
}) => {
  await launchWithExample(app, 'corner5');
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.0');

  await app.goBack();
  await openTableProfiles(app);
  await saveOffset(app, 'corner5', '+0.5');
  await app.goBack();
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.5');
});
