import {useImperativeHandle, type ReactElement} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type {
  CameraService,
  CameraViewProps,
  PermissionStatus,
} from 'services/types';
import {capturePhoto} from './capturePhoto';

const PERMISSION_STATUSES: Record<
  typeof VisionCamera.cameraPermissionStatus,
  PermissionStatus
> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

function CameraView({
  ref,
  isActive,
  onUnavailable,
  style,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
  });
  useImperativeHandle(
    ref,
    () => ({capturePhoto: () => capturePhoto(photoOutput)}),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      // The photo has the preview's orientation however the phone is held.
      orientationSource="interface"
      // The preview shows the whole frame, so all four corners can be framed.
      resizeMode="contain"
      // Android's default SurfaceView cannot be clipped or animated.
      implementationMode="compatible"
      onError={() => onUnavailable()}
      style={style}
    />
  );
}

export const camera: CameraService = {
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  View: CameraView,
};
