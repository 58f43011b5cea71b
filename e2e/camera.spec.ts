import type {AppDriver} from './support/AppDriver';
import {
  BALL_PIXELS,
  CORNER_PIXELS,
  moveToPixel,
  openCameraAlign,
  takePhoto,
  tapPixels,
} from './support/cameraAlign';
import {expect, test} from './support/fixtures';
import {expectBall} from './support/solveEditor';
import {launchWithClubTable} from './support/tableProfiles';

/** The preview camera's balls, as the player who took the photo sees them. */
const WHITE = 'white: 1.1 diamonds from the left, 1.5 from the bottom.';
const YELLOW = 'yellow: 3.0 diamonds from the left, 4.2 from the bottom.';
const RED = 'red: 1.3 diamonds from the left, 6.3 from the bottom.';

async function launchWithPhoto(app: AppDriver) {
  await app.launch({environment: {cameraPermission: 'granted'}});
  await takePhoto(app);
}

async function expectEditorToShow(app: AppDriver, descriptions: string[]) {
  for (const description of descriptions) {
    await expectBall(app, description);
  }
}

async function setVisibility(app: AppDriver, state: 'hidden' | 'visible') {
  await app.page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('seven taps fill the editor with the table as the player sees it', async ({
  app,
}) => {
  await launchWithPhoto(app);
  await tapPixels(app, [...CORNER_PIXELS, ...BALL_PIXELS]);
  await app.press('Use position');
  await expectEditorToShow(app, [`Cue ball, ${WHITE}`, YELLOW, RED]);
});

test('a player of the yellow ball gets it as the cue ball', async ({app}) => {
  await launchWithPhoto(app);
  await tapPixels(app, [...CORNER_PIXELS, ...BALL_PIXELS]);
  await app.getControl('radio', 'I play yellow').click();
  await app.press('Use position');
  await expectEditorToShow(app, [`Cue ball, ${YELLOW}`, WHITE, RED]);
});

test('rotating the grid twice turns the position around', async ({app}) => {
  await launchWithPhoto(app);
  await tapPixels(app, [...CORNER_PIXELS, ...BALL_PIXELS]);
  await app.press('Rotate the grid');
  await app.press('Rotate the grid');
  await app.press('Use position');
  await expectEditorToShow(app, [
    'white: 2.9 diamonds from the left, 6.5 from the bottom.',
  ]);
});

test('a drag moves a marker by half the finger’s travel', async ({app}) => {
  await launchWithPhoto(app);
  const [white, ...otherBalls] = BALL_PIXELS;
  await tapPixels(app, [
    ...CORNER_PIXELS,
    {x: white.x + 120, y: white.y},
    ...otherBalls,
  ]);
  await moveToPixel(app, {x: white.x + 120, y: white.y});
  await app.page.mouse.down();
  await moveToPixel(app, {x: white.x - 120, y: white.y});
  await app.page.mouse.up();
  await app.press('Use position');
  await expectEditorToShow(app, [WHITE]);
});

test('a collinear corner gets a message, and one tap corrects it', async ({
  app,
}) => {
  await launchWithPhoto(app);
  const [farLeft, nearRight, nearLeft, farRight] = CORNER_PIXELS;
  const midpoint = {
    x: (nearLeft.x + nearRight.x) / 2,
    y: (nearLeft.y + nearRight.y) / 2,
  };
  await tapPixels(app, [nearLeft, midpoint, nearRight, farLeft]);
  await expect(app.getText('That point is not a corner')).toBeVisible();

  await tapPixels(app, [farRight, ...BALL_PIXELS]);
  await app.press('Use position');
  await expectEditorToShow(app, [WHITE, YELLOW, RED]);
});

test('a table’s next photo starts from its last corners', async ({app}) => {
  await launchWithClubTable(app);
  await app.goBack();
  await takePhoto(app);
  await tapPixels(app, [...CORNER_PIXELS, ...BALL_PIXELS]);
  await app.press('Use position');

  await takePhoto(app);
  await expect(app.getText(app.t('camera.ball.savedCorners'))).toBeVisible();
  await tapPixels(app, BALL_PIXELS);
  await app.press('Use position');
  await expectEditorToShow(app, [WHITE, YELLOW, RED]);
});

test('the standard table keeps no corners', async ({app}) => {
  await launchWithPhoto(app);
  await tapPixels(app, [...CORNER_PIXELS, ...BALL_PIXELS]);
  await app.press('Use position');

  await takePhoto(app);
  await expect(app.getText('Tap corner 1 of 4')).toBeVisible();
});

for (const action of ['Retake photo', 'Close']) {
  test.describe(() => {
    test.use({expectedErrorPattern: /ERR_FILE_NOT_FOUND/});

    test(`"${action}" releases the photo`, async ({app}) => {
      await launchWithPhoto(app);
      const uri = await app.page
        .locator('img[src^="blob:"]')
        .first()
        .getAttribute('src');
      const isReadable = () =>
        app.page.evaluate(
          url =>
            fetch(url!).then(
              () => true,
              () => false,
            ),
          uri,
        );
      expect(await isReadable()).toBe(true);

      await app.press(action);
      await expect.poll(isReadable).toBe(false);
    });
  });
}

test('a permission granted in the settings applies on return', async ({
  app,
}) => {
  await app.launch({environment: {cameraPermission: 'denied'}});
  await openCameraAlign(app);
  await app.press('Open settings');
  await setVisibility(app, 'hidden');
  await app.updateEnvironment({cameraPermission: 'granted'});
  await setVisibility(app, 'visible');
  await expect(app.getControl('button', 'Take photo')).toBeVisible();
});
