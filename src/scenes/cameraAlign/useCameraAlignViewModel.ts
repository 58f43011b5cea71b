import {useCallback, useEffect, useRef, useState, type Ref} from 'react';
import {AppState} from 'react-native';
import {useServices} from 'services/ServicesContext';
import type {CameraViewHandle, PermissionStatus, Photo} from 'services/types';
import {useCameraPermission} from './useCameraPermission';

export interface CameraAlignViewModel {
  permissionStatus: PermissionStatus | null;
  requestPermission(): void;
  isUnavailable: boolean;
  reportUnavailable(): void;
  retryCamera(): void;
  cameraRef: Ref<CameraViewHandle>;
  isCameraActive: boolean;
  captureStatus: 'idle' | 'capturing' | 'failed';
  capturePhoto(): void;
  photo: Photo | null;
  discardPhoto(): void;
}

function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}

/** Owns the camera and its photo, which is released as soon as no screen shows it. */
export function useCameraAlignViewModel(): CameraAlignViewModel {
  const {crashReporter, haptics} = useServices();
  const isForeground = useIsForeground();
  const {status, requestPermission} = useCameraPermission();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [captureStatus, setCaptureStatus] =
    useState<CameraAlignViewModel['captureStatus']>('idle');
  const [photo, setPhoto] = useState<Photo | null>(null);

  const releasePhoto = useCallback(
    (unusedPhoto: Photo | null): void => {
      unusedPhoto?.release().catch(crashReporter.captureError);
    },
    [crashReporter],
  );
  useEffect(() => () => releasePhoto(photo), [photo, releasePhoto]);

  async function capturePhoto(): Promise<void> {
    setCaptureStatus('capturing');
    try {
      const capturedPhoto = await cameraRef.current!.capturePhoto();
      // The camera view unmounts if the player leaves during the capture.
      if (cameraRef.current) {
        setPhoto(capturedPhoto);
      } else {
        releasePhoto(capturedPhoto);
      }
      setCaptureStatus('idle');
    } catch {
      haptics.trigger('warning');
      setCaptureStatus('failed');
    }
  }

  return {
    permissionStatus: status,
    requestPermission,
    isUnavailable,
    reportUnavailable: () => setIsUnavailable(true),
    retryCamera: () => setIsUnavailable(false),
    cameraRef,
    isCameraActive: isForeground,
    captureStatus,
    capturePhoto,
    photo,
    discardPhoto: () => setPhoto(null),
  };
}
