import {CORNER_COUNT} from 'domain/camera/corners';
import type {BallColors} from 'domain/table/ballColors';
import {ballColors, colors} from 'theme/tokens';

/** Balls are tapped by colour, so the editor shows the same colours as the table. */
export const TAPPED_BALL_COLORS: BallColors = ['white', 'yellow', 'red'];

export function getTapColor(tapIndex: number): string {
  return tapIndex < CORNER_COUNT
    ? colors.success
    : ballColors[TAPPED_BALL_COLORS[tapIndex - CORNER_COUNT]];
}
