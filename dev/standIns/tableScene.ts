import type {PinholeCamera} from 'testing/pinholeCamera';

/** A player who holds the phone high behind the E end of the table. */
export const SCENE_CAMERA: PinholeCamera = {
  position: [4.4, 0.5, 1.2],
  target: [1.75, 0.76, 0],
  rollRad: 0.012,
  focalLengthPx: 1150,
  size: {width: 1080, height: 1440},
};

export const SCENE_BALLS = {
  white: {x: 2.3, y: 0.38},
  yellow: {x: 1.35, y: 1.08},
  red: {x: 0.62, y: 0.45},
};
