import type {ShotSetup} from 'domain/records/schemas';

export type BallColor = 'white' | 'yellow' | 'red';
/** The colours of the cue ball, the first object ball and the second object ball. */
export type BallColors = readonly [BallColor, BallColor, BallColor];

export const DEFAULT_BALL_COLORS: BallColors = ['white', 'yellow', 'red'];

export function getBallColors({
  cueColor,
  isRedFirst,
}: Pick<ShotSetup, 'cueColor' | 'isRedFirst'>): BallColors {
  const opponentColor = cueColor === 'white' ? 'yellow' : 'white';
  return isRedFirst
    ? [cueColor, 'red', opponentColor]
    : [cueColor, opponentColor, 'red'];
}
