/** Match table and ball dimensions in metres (UMB equipment rules). */
export const TABLE_LENGTH = 2.84;
export const TABLE_WIDTH = 1.42;
export const BALL_RADIUS = 0.03075;
export const BALL_DIAMETER = 2 * BALL_RADIUS;
export const DIAMOND_SPACING = TABLE_LENGTH / 8;
/** Distance from the cushion nose to the line through the diamonds. */
export const DIAMOND_SETBACK = 0.08;
export const CUSHION_NOSE_HEIGHT = 0.037;
