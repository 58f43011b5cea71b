import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo, useId, type ReactElement} from 'react';
import {Defs, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {convertDiamondsToMetres, type Point} from 'domain/table/coordinates';
import {DIAMOND_SETBACK, DIAMOND_SPACING} from 'domain/table/dimensions';
import {colors} from 'theme/tokens';
import {createPathData, FRAME_WIDTH, type Projection} from './projection';
import {useDiagramPalette, useProjection} from './ProjectionContext';

/** The drawn width of the cushion in metres. */
const CUSHION_WIDTH = 0.035;
/** In points per metre. On a thumbnail the grid would hide the path. */
const MIN_GRID_SCALE = 60;
const SETBACK_DIAMONDS = DIAMOND_SETBACK / DIAMOND_SPACING;

/** Returns the lines that join opposite diamonds, extended past the noses by `overhang`. */
function listDiamondLines(overhang: number): Point[][] {
  const crossLines = Array.from({length: 9}, (_, x) => [
    {x, y: -overhang},
    {x, y: 4 + overhang},
  ]);
  const lengthLines = Array.from({length: 5}, (_, y) => [
    {x: -overhang, y},
    {x: 8 + overhang, y},
  ]);
  return [...crossLines, ...lengthLines].map(line =>
    line.map(convertDiamondsToMetres),
  );
}

const GRID_LINES = listDiamondLines(0);
const DIAMOND_POINTS = listDiamondLines(SETBACK_DIAMONDS).flat();

// The thumbnails of a list share one projection, and so one copy of this data.
const getMarkingPaths = weakMapMemoize((projection: Projection) => ({
  grid: GRID_LINES.map(line => createPathData(projection, line)).join(''),
  diamonds: DIAMOND_POINTS.map(
    point => `${createPathData(projection, [point])}h0.01`,
  ).join(''),
}));

/** The frame, cushions, cloth, grid and diamonds. */
export const TableSurface = memo(function TableSurface(): ReactElement {
  const projection = useProjection();
  const palette = useDiagramPalette();
  const markingPaths = getMarkingPaths(projection);
  const gradientId = useId();
  const {width, height, scale} = projection;
  const getInsetBounds = (
    inset: number,
  ): Record<'x' | 'y' | 'width' | 'height', number> => ({
    x: inset,
    y: inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  });
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="72%">
          <Stop offset="0" stopColor={palette.clothCentre} />
          <Stop offset="1" stopColor={palette.clothEdge} />
        </RadialGradient>
      </Defs>
      <Rect
        {...getInsetBounds(0.5)}
        rx={0.1 * scale}
        fill={palette.frame}
        stroke={colors.controlBorder}
      />
      <Rect
        {...getInsetBounds((FRAME_WIDTH - CUSHION_WIDTH) * scale)}
        rx={0.012 * scale}
        fill={palette.cushion}
      />
      <Rect
        {...getInsetBounds(FRAME_WIDTH * scale)}
        fill={`url(#${gradientId})`}
      />
      {scale >= MIN_GRID_SCALE && (
        <Path d={markingPaths.grid} stroke={palette.grid} strokeWidth={0.6} />
      )}
      <Path
        d={markingPaths.diamonds}
        stroke={palette.diamond}
        strokeWidth={Math.max(1, 0.022 * scale)}
        strokeLinecap="round"
      />
    </>
  );
});
