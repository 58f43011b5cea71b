import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {listFilePaths, storedFiles} from 'testing/fileAccessMock';
import {camera} from './camera';
import {deleteTemporaryFiles} from './temporaryFiles';

jest.mock('react-native-file-access', () =>
  jest.requireActual('testing/fileAccessMock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  VisionCamera: {},
}));

const undisposedObjects = new Set();

function createNativeObject(members) {
  const object = {...members, dispose: () => undisposedObjects.delete(object)};
  undisposedObjects.add(object);
  return object;
}

function createImage(width, height) {
  return createNativeObject({
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      createImage(newWidth, newHeight),
    saveToFileAsync: async path => storedFiles.set(path, `${width}x${height}`),
  });
}

/** Captures in portrait with a landscape sensor of the given size. */
function capturePortraitPhoto(sensorWidth = 4032, sensorHeight = 3024) {
  jest.mocked(usePhotoOutput).mockReturnValue({
    capturePhoto: async () =>
      createNativeObject({
        width: sensorWidth,
        height: sensorHeight,
        toImageAsync: async () => createImage(sensorHeight, sensorWidth),
      }),
  });
  const ref = createRef();
  render(<camera.View ref={ref} isActive onUnavailable={jest.fn()} />);
  return ref.current.capturePhoto();
}

beforeEach(() => storedFiles.clear());

it.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('maps the permission status %s to %s', async (nativeStatus, expected) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await camera.getPermissionStatus()).toBe(expected);
});

it('reports the size of the saved file in display orientation', async () => {
  const photo = await capturePortraitPhoto();

  expect(photo).toMatchObject({width: 1536, height: 2048});
  expect(storedFiles.get(new URL(photo.uri).pathname)).toBe('1536x2048');
});

it('does not enlarge a small photo', async () => {
  expect(await capturePortraitPhoto(640, 480)).toMatchObject({
    width: 480,
    height: 640,
  });
});

it('disposes of every native buffer', async () => {
  await capturePortraitPhoto();

  expect(undisposedObjects.size).toBe(0);
});

it('deletes the file on release, and tolerates a second release', async () => {
  const photo = await capturePortraitPhoto();
  await photo.release();
  await photo.release();

  expect(listFilePaths()).toEqual([]);
});

it('deletes an unreleased photo with the temporary files', async () => {
  await capturePortraitPhoto();
  await deleteTemporaryFiles();

  expect(listFilePaths()).toEqual([]);
});

it('calls onUnavailable when the session fails', () => {
  const onUnavailable = jest.fn();
  render(<camera.View ref={null} isActive onUnavailable={onUnavailable} />);
  screen.root.props.onError(new Error('No back camera'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
