import type {CameraService} from 'services/types';
import {readEnvironment, updateEnvironment} from '../preview/environment';

/** A request succeeds unless the environment has the permission denied. */
export function createPermission(
  name: 'cameraPermission' | 'reminderPermission',
): Pick<CameraService, 'getPermissionStatus' | 'requestPermission'> {
  return {
    getPermissionStatus: async () => readEnvironment()[name],
    async requestPermission() {
      if (readEnvironment()[name] === 'undetermined') {
        updateEnvironment({[name]: 'granted'});
      }
      return readEnvironment()[name] === 'granted';
    },
  };
}
