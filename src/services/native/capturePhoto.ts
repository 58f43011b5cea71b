import type {CameraPhotoOutput} from 'react-native-vision-camera';
import type {Photo} from 'services/types';
import {
  convertPathToUri,
  createTemporaryPath,
  deleteIfPresent,
} from './temporaryFiles';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 90;

/**
 * Captures a photo into a temporary JPEG whose pixels are in display
 * orientation, with none of the camera's metadata.
 */
export async function capturePhoto(output: CameraPhotoOutput): Promise<Photo> {
  const sensorPhoto = await output.capturePhoto(
    {flashMode: 'off', enableShutterSound: false},
    {},
  );
  const orientedImage = await sensorPhoto
    .toImageAsync()
    .finally(() => sensorPhoto.dispose());

  try {
    const longSide = Math.max(orientedImage.width, orientedImage.height);
    const scale = Math.min(1, MAX_SIDE_PIXELS / longSide);
    const width = Math.round(orientedImage.width * scale);
    const height = Math.round(orientedImage.height * scale);
    // Image caches are keyed by URI, so each photo needs a new file name.
    const path = await createTemporaryPath(`photo-${Date.now()}.jpg`);
    // iOS holds the orientation as a flag until resizing redraws the pixels.
    const resizedImage = await orientedImage.resizeAsync(width, height);
    await resizedImage
      .saveToFileAsync(path, 'jpg', JPEG_QUALITY)
      .finally(() => resizedImage.dispose());
    return {
      uri: convertPathToUri(path),
      width,
      height,
      release: () => deleteIfPresent(path),
    };
  } finally {
    orientedImage.dispose();
  }
}
