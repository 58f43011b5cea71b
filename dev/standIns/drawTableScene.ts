import type {Point} from 'domain/table/coordinates';
import {
  BALL_RADIUS,
  CUSHION_NOSE_HEIGHT,
  DIAMOND_SETBACK,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {projectPoint} from 'testing/pinholeCamera';
import {ballColors} from 'theme/tokens';
import {SCENE_BALLS, SCENE_CAMERA} from './tableScene';

type Context = CanvasRenderingContext2D;
type Fill = string | CanvasGradient;

/** Heights above the cloth and widths behind the noses, in metres. */
const FLOOR_HEIGHT = -0.76;
const RAIL_HEIGHT = 0.043;
const LAMP_HEIGHT = 1.25;
const CUSHION_WIDTH = 0.05;
const FRAME_WIDTH = 0.135;
const WALL_X = -6;
const NEIGHBOUR_ORIGINS = [-2.9, 0, 2.9].map(y => ({x: -4.6, y}));
const ORIGIN = {x: 0, y: 0};

function projectToCanvas(
  x: number,
  y: number,
  height: number,
): Point & {scale: number} {
  return projectPoint(SCENE_CAMERA, {x, y}, height);
}

function fillPolygon(context: Context, pixels: Point[], fill: Fill): void {
  context.beginPath();
  pixels.forEach(({x, y}) => context.lineTo(x, y));
  context.fillStyle = fill;
  context.fill();
}

function fillEllipse(
  context: Context,
  centre: Point,
  radius: number,
  aspect: number,
  fill: Fill,
): void {
  context.beginPath();
  context.ellipse(
    centre.x,
    centre.y,
    radius,
    radius * aspect,
    0,
    0,
    2 * Math.PI,
  );
  context.fillStyle = fill;
  context.fill();
}

function createGlow(
  context: Context,
  centre: Point,
  radius: number,
  stops: string[],
): CanvasGradient {
  const gradient = context.createRadialGradient(
    centre.x,
    centre.y,
    0,
    centre.x,
    centre.y,
    radius,
  );
  stops.forEach((color, index) =>
    gradient.addColorStop(index / (stops.length - 1), color),
  );
  return gradient;
}

/** Returns the pixels of the rectangle `outset` behind a table's noses, far side first. */
function listOutline(origin: Point, outset: number, height: number): Point[] {
  const [minX, maxX] = [origin.x - outset, origin.x + TABLE_LENGTH + outset];
  const [minY, maxY] = [origin.y - outset, origin.y + TABLE_WIDTH + outset];
  return [
    projectToCanvas(minX, minY, height),
    projectToCanvas(minX, maxY, height),
    projectToCanvas(maxX, maxY, height),
    projectToCanvas(maxX, minY, height),
  ];
}

/** Fills the side of a table-shaped box that faces the camera. */
function fillNearSide(
  context: Context,
  origin: Point,
  outset: number,
  [top, bottom]: number[],
  fill: Fill,
): void {
  const topEdge = listOutline(origin, outset, top).slice(2);
  const bottomEdge = listOutline(origin, outset, bottom).slice(2).reverse();
  fillPolygon(context, [...topEdge, ...bottomEdge], fill);
}

function drawRoom(context: Context): void {
  const {width, height} = SCENE_CAMERA.size;
  context.fillStyle = createGlow(
    context,
    projectToCanvas(2, 0.7, FLOOR_HEIGHT),
    950,
    ['#5b4a41', '#3a2f2b', '#191514'],
  );
  context.fillRect(0, 0, width, height);
  context.strokeStyle = 'rgba(0,0,0,0.22)';
  context.lineWidth = 2;
  for (let y = -6; y <= 7; y += 0.3) {
    context.beginPath();
    for (const x of [WALL_X, 4.2]) {
      const pixel = projectToCanvas(x, y, FLOOR_HEIGHT);
      context.lineTo(pixel.x, pixel.y);
    }
    context.stroke();
  }
  const fillWall = (top: number, fill: Fill): void =>
    fillPolygon(
      context,
      [
        projectToCanvas(WALL_X, -9, FLOOR_HEIGHT),
        projectToCanvas(WALL_X, 10, FLOOR_HEIGHT),
        projectToCanvas(WALL_X, 10, top),
        projectToCanvas(WALL_X, -9, top),
      ],
      fill,
    );
  fillWall(
    4,
    createGlow(context, projectToCanvas(WALL_X, 0.7, 0.5), 700, [
      '#46413d',
      '#161515',
    ]),
  );
  fillWall(0.2, '#2a1d17');
}

function drawDiamonds(context: Context, origin: Point): void {
  const drawDiamond = (x: number, y: number): void => {
    const pixel = projectToCanvas(origin.x + x, origin.y + y, RAIL_HEIGHT);
    fillEllipse(context, pixel, 0.007 * pixel.scale, 0.55, '#ece6d6');
  };
  for (let index = 0; index <= 8; index++) {
    const distance = index * DIAMOND_SPACING;
    drawDiamond(distance, -DIAMOND_SETBACK);
    drawDiamond(distance, TABLE_WIDTH + DIAMOND_SETBACK);
    if (index <= 4) {
      drawDiamond(-DIAMOND_SETBACK, distance);
      drawDiamond(TABLE_LENGTH + DIAMOND_SETBACK, distance);
    }
  }
}

function drawTable(context: Context, origin: Point): void {
  const centre = projectToCanvas(origin.x + 1.6, origin.y + TABLE_WIDTH / 2, 0);
  const lightRadius = 1.7 * centre.scale;
  context.filter = 'blur(24px)';
  fillPolygon(
    context,
    listOutline(origin, 0.2, FLOOR_HEIGHT),
    'rgba(0,0,0,0.65)',
  );
  context.filter = 'none';
  fillNearSide(context, origin, -0.2, [-0.2, FLOOR_HEIGHT], '#17100c');
  fillNearSide(context, origin, 0.09, [0, -0.26], '#22160f');
  fillNearSide(context, origin, FRAME_WIDTH, [RAIL_HEIGHT, -0.05], '#382215');
  fillPolygon(
    context,
    listOutline(origin, FRAME_WIDTH, RAIL_HEIGHT),
    createGlow(context, centre, lightRadius, ['#80502e', '#52301b']),
  );
  fillPolygon(
    context,
    listOutline(origin, CUSHION_WIDTH, RAIL_HEIGHT),
    createGlow(context, centre, lightRadius, ['#3f9aea', '#2470bd']),
  );
  drawDiamonds(context, origin);

  // The cloth shows through the outline of the noses, shaded below the cushions.
  context.save();
  fillPolygon(context, listOutline(origin, 0, CUSHION_NOSE_HEIGHT), '#0b2f5e');
  context.clip();
  context.filter = 'blur(1.5px)';
  fillPolygon(
    context,
    listOutline(origin, 0.004, 0),
    createGlow(context, centre, lightRadius, ['#2f8be0', '#2374c6', '#15549e']),
  );
  context.restore();
}

function drawLamp(context: Context, origin: Point): void {
  context.shadowColor = '#fff4d6';
  context.shadowBlur = 40;
  fillNearSide(
    context,
    origin,
    -0.25,
    [LAMP_HEIGHT, LAMP_HEIGHT - 0.04],
    '#fff8e6',
  );
  context.shadowBlur = 0;
  fillNearSide(
    context,
    origin,
    -0.22,
    [LAMP_HEIGHT + 0.12, LAMP_HEIGHT],
    '#0e0e10',
  );
}

function drawBall(context: Context, ball: Point, color: string): void {
  const centre = projectToCanvas(ball.x, ball.y, BALL_RADIUS);
  const radius = BALL_RADIUS * centre.scale;
  const highlight = {x: centre.x - 0.15 * radius, y: centre.y - 0.55 * radius};
  fillEllipse(
    context,
    projectToCanvas(ball.x, ball.y, 0),
    1.1 * radius,
    0.45,
    'rgba(3,18,48,0.6)',
  );
  fillEllipse(context, centre, radius, 1, color);
  fillEllipse(
    context,
    centre,
    radius,
    1,
    createGlow(context, highlight, 1.6 * radius, [
      '#ffffffe6',
      '#ffffff00',
      '#00000014',
      '#00000040',
      '#00000099',
    ]),
  );
}

/** Draws a billiard hall as `SCENE_CAMERA` sees it, on a canvas of the camera's size. */
export function drawTableScene(context: Context): void {
  drawRoom(context);
  for (const origin of NEIGHBOUR_ORIGINS) {
    drawTable(context, origin);
    drawLamp(context, origin);
  }
  drawTable(context, ORIGIN);
  for (const color of ['red', 'yellow', 'white'] as const) {
    drawBall(context, SCENE_BALLS[color], ballColors[color]);
  }
}
