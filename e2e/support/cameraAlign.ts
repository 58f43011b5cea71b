import type {Point} from 'domain/table/coordinates';
import {listExactTaps} from 'testing/tablePhotos';
import {SCENE_BALLS, SCENE_CAMERA} from '../../dev/standIns/tableScene';
import type {AppDriver} from './AppDriver';

const SCENE_TAPS = listExactTaps(SCENE_CAMERA, [
  SCENE_BALLS.white,
  SCENE_BALLS.yellow,
  SCENE_BALLS.red,
]);
/** Pixels of the preview camera's photo. The corners are in a crossing order. */
export const CORNER_PIXELS = [0, 2, 1, 3].map(index => SCENE_TAPS[index]);
export const BALL_PIXELS = SCENE_TAPS.slice(4);

export async function openCameraAlign(app: AppDriver) {
  await app.openTab('Solve');
  await app.press(app.t('camera.title'));
}

export async function takePhoto(app: AppDriver) {
  await openCameraAlign(app);
  await app.press(app.t('camera.capture'));
}

/** Moves the pointer to a pixel of the photo, and returns its position on the page. */
export async function moveToPixel(app: AppDriver, pixel: Point) {
  const box = (await app
    .getControl('img', app.t('camera.photo'))
    .boundingBox())!;
  const scale = box.width / SCENE_CAMERA.size.width;
  const position = {x: box.x + pixel.x * scale, y: box.y + pixel.y * scale};
  await app.page.mouse.move(position.x, position.y, {steps: 12});
  return position;
}

export async function tapPixels(app: AppDriver, pixels: readonly Point[]) {
  for (const pixel of pixels) {
    await moveToPixel(app, pixel);
    await app.page.mouse.down();
    await app.page.mouse.up();
  }
}
