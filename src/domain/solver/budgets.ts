/**
 * Simulations for each stage of a solve. Counts, unlike time limits, give the
 * same result on a fast phone and a slow one.
 */
export const BUDGETS = {
  ballScan: 1800,
  /** Replaces a ball-first scan that finds no clean point. */
  ballRescan: 5000,
  /** The part of `ballScan`, and the refinement, that precede the provisional route. */
  firstRouteScan: 900,
  firstRouteRefinement: 200,
  ballRefinement: 1850,
  /** For each rail system. */
  railRefinement: 250,
  /** For a system whose every shot has a kiss. */
  kissRefinement: 150,
  /** For each system, while its natural shot could beat the best clean one. */
  naturalShot: 500,
  swappedScan: 600,
  swappedRefinement: 700,
  /** For adapting a known shot to another table. */
  refit: 400,
} as const;
