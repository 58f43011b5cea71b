import {EXAMPLE_LAYOUTS} from 'domain/solver/examples';
import {openCameraAlign} from '../support/cameraAlign';
import {expect, test} from '../support/fixtures';
import {dragBalls, getAimValue, solvePosition} from '../support/solveEditor';

test('acceptance 7: without camera permission there is an explanation, and manual placement works', async ({
  app,
}) => {
  await app.launch({environment: {cameraPermission: 'denied'}});
  await openCameraAlign(app);
  await expect(app.getText(app.t('camera.denied.message'))).toBeVisible();
  await expect(app.getControl('button', 'Open settings')).toBeVisible();

  await app.press('Place balls by hand');
  await dragBalls(app, EXAMPLE_LAYOUTS.corner5);
  await solvePosition(app);
  await expect(getAimValue(app)).toHaveText('3.0');
});
