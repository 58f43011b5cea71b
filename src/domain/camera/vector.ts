import {getDotProduct} from 'domain/table/numbers';

export type Vector = readonly [x: number, y: number, z: number];

export function getCrossProduct(left: Vector, right: Vector): Vector {
  return [
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ];
}

export function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return [left[0] - right[0], left[1] - right[1], left[2] - right[2]];
}

/** Returns the weights with which the `basis` vectors sum to `target`, by Cramer's rule. */
export function decomposeVector(
  target: Vector,
  basis: readonly [Vector, Vector, Vector],
): Vector {
  const getDeterminant = (a: Vector, b: Vector, c: Vector): number =>
    getDotProduct(a, getCrossProduct(b, c));
  const [first, second, third] = basis;
  return scaleVector(
    [
      getDeterminant(target, second, third),
      getDeterminant(first, target, third),
      getDeterminant(first, second, target),
    ],
    1 / getDeterminant(first, second, third),
  );
}
