import {
  getDistance,
  translatePoint,
  type Point,
} from 'domain/table/coordinates';

export interface Disc {
  centre: Point;
  radius: number;
}

export interface BadgeAnchor {
  point: Point;
  /** The direction from the rail into the table. */
  inwardRad: number;
}

/** Angles from the inward direction, in order of preference. */
const CANDIDATE_ANGLES_RAD = [0, 0.6, -0.6, 1.1, -1.1];
/** Distances from the anchor in badge radii, in order of preference. */
const CANDIDATE_DISTANCES = [1.7, 2.7, 3.8, 5, 6.4, 8];
const GAP = 1;

/**
 * Returns one centre per anchor: the nearest candidate that is inside `isAllowed`
 * and clear of `obstacles` and of the earlier badges.
 */
export function layOutBadges(
  anchors: readonly BadgeAnchor[],
  radius: number,
  obstacles: readonly Disc[],
  isAllowed: (centre: Point) => boolean,
): Point[] {
  const discs = [...obstacles];
  return anchors.map(({point, inwardRad}) => {
    const candidates = CANDIDATE_DISTANCES.flatMap(distance =>
      CANDIDATE_ANGLES_RAD.map(angleRad =>
        translatePoint(point, inwardRad + angleRad, distance * radius),
      ),
    );
    const centre =
      candidates.find(
        candidate =>
          isAllowed(candidate) &&
          discs.every(
            disc =>
              getDistance(disc.centre, candidate) >= disc.radius + radius + GAP,
          ),
      ) ?? candidates[0];
    discs.push({centre, radius});
    return centre;
  });
}
