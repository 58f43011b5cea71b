// Relative imports: the preview bundles this file, and tsconfig's paths exclude src/testing.
import type {PhotoSize} from '../domain/camera/photoSize';
import {
  getCrossProduct,
  getLength,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../domain/camera/vector';
import type {Point} from '../domain/table/coordinates';
import {getDotProduct} from '../domain/table/numbers';

/** Positions are in table metres, with z up from the cloth. */
export interface PinholeCamera {
  readonly position: Vector;
  /** The point at the centre of the photo. */
  readonly target: Vector;
  readonly rollRad: number;
  readonly focalLengthPx: number;
  readonly size: PhotoSize;
}

function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / getLength(vector));
}

/** Returns the pixel of `point` at `height`, and the pixels per metre at its depth. */
export function projectPoint(
  camera: PinholeCamera,
  point: Point,
  height: number,
): Point & {scale: number} {
  const forward = normalizeVector(
    subtractVectors(camera.target, camera.position),
  );
  const right = normalizeVector(getCrossProduct(forward, [0, 0, 1]));
  const down = getCrossProduct(forward, right);
  const ray = subtractVectors([point.x, point.y, height], camera.position);
  const scale = camera.focalLengthPx / getDotProduct(ray, forward);
  const x = scale * getDotProduct(ray, right);
  const y = scale * getDotProduct(ray, down);
  const cosine = Math.cos(camera.rollRad);
  const sine = Math.sin(camera.rollRad);
  return {
    x: camera.size.width / 2 + x * cosine - y * sine,
    y: camera.size.height / 2 + x * sine + y * cosine,
    scale,
  };
}
