import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from 'services/ServicesContext';
import type {PermissionStatus} from 'services/types';

interface CameraPermission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Checks the permission again on each return to the foreground, such as from the settings. */
export function useCameraPermission(): CameraPermission {
  const {camera} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const systemStatus = await camera.getPermissionStatus();
      // After a first refusal, Android still reports `undetermined`.
      setStatus(previousStatus =>
        previousStatus === 'denied' && systemStatus === 'undetermined'
          ? previousStatus
          : systemStatus,
      );
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        checkPermission();
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    status,
    async requestPermission() {
      setStatus((await camera.requestPermission()) ? 'granted' : 'denied');
    },
  };
}
