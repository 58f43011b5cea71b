import type {CameraService} from 'services/types';
import {createPermission} from './permission';

export const camera: CameraService = {
  ...createPermission('cameraPermission'),
  View: () => null,
};
