import type {camera as source} from '../en/camera';
import type {Translation} from '../types';

export const camera: Translation<typeof source> = {title: '카메라 배치'};
