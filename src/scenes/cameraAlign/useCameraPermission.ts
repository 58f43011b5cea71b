import {useEffect, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import type {PermissionStatus} from 'services/types';

interface CameraPermission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Checks the permission again on each return to the foreground, such as from the settings. */
export function useCameraPermission(isForeground: boolean): CameraPermission {
  const {camera} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      camera.getPermissionStatus().then(systemStatus =>
        // After a first refusal, Android still reports `undetermined`.
        setStatus(previousStatus =>
          previousStatus === 'denied' && systemStatus === 'undetermined'
            ? previousStatus
            : systemStatus,
        ),
      );
    }
  }, [camera, isForeground]);

  return {
    status,
    async requestPermission() {
      setStatus((await camera.requestPermission()) ? 'granted' : 'denied');
    },
  };
}
