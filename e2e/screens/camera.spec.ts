import {
  BALL_PIXELS,
  CORNER_PIXELS,
  moveToPixel,
  openCameraAlign,
  tapPixels,
} from '../support/cameraAlign';
import {expect, test} from '../support/fixtures';

test('a photo is taken and marked', async ({app, inspectScreen}) => {
  await app.launch();
  await openCameraAlign(app);
  await expect(app.getText(app.t('camera.undetermined.title'))).toBeVisible();
  await inspectScreen('camera-permission');

  await app.press(app.t('camera.allow'));
  await expect(app.getText(app.t('camera.framing.title'))).toBeVisible();
  await inspectScreen('camera-live');

  await app.press(app.t('camera.capture'));
  await tapPixels(app, CORNER_PIXELS.slice(0, 2));
  await moveToPixel(app, CORNER_PIXELS[2]);
  await app.page.mouse.down();
  await inspectScreen('camera-magnifier', {isDragging: true});
  await app.page.mouse.up();
  await app.press(app.t('common.undo'));

  await tapPixels(app, [CORNER_PIXELS[2], CORNER_PIXELS[0]]);
  await expect(
    app.getText(app.t('camera.problems.repeatedCorner')),
  ).toBeVisible();
  await inspectScreen('camera-corner-problem');

  await tapPixels(app, [CORNER_PIXELS[3], BALL_PIXELS[0]]);
  await expect(app.getText(app.t('camera.ball.yellow'))).toBeVisible();
  await inspectScreen('camera-balls');

  await tapPixels(app, BALL_PIXELS.slice(1));
  await expect(app.getText(app.t('camera.review.title'))).toBeVisible();
  await inspectScreen('camera-review');
});

test('each failure is explained', async ({app, inspectScreen}) => {
  await app.launch({
    environment: {cameraPermission: 'denied', cameraHardware: 'absent'},
  });
  await openCameraAlign(app);
  await expect(app.getText(app.t('camera.denied.title'))).toBeVisible();
  await inspectScreen('camera-denied');

  await app.press(app.t('camera.placeByHand'));
  await app.updateEnvironment({cameraPermission: 'granted'});
  await openCameraAlign(app);
  await expect(app.getText(app.t('camera.unavailable.title'))).toBeVisible();
  await inspectScreen('camera-unavailable');

  await app.updateEnvironment({cameraHardware: 'failing'});
  await app.press(app.t('common.retry'));
  await app.press(app.t('camera.capture'));
  await expect(app.getText(app.t('camera.captureFailed.title'))).toBeVisible();
  await inspectScreen('camera-capture-failed');
});
