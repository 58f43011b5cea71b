import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {translatePoint, type Point} from 'domain/table/coordinates';
import {colors} from 'theme/tokens';
import {createPathData} from './projection';
import {useProjection} from './ProjectionContext';

const VERTEX_COUNT = 16;

/** A burst at the point of a kiss. */
export function KissMark({point}: {point: Point}): ReactElement {
  const projection = useProjection();
  const outerRadius = (projection.ballRadius + 6) / projection.scale;
  const vertices = Array.from({length: VERTEX_COUNT}, (_, index) =>
    translatePoint(
      point,
      (2 * Math.PI * index) / VERTEX_COUNT,
      index % 2 === 0 ? outerRadius : outerRadius * 0.5,
    ),
  );
  return (
    <Path
      d={`${createPathData(projection, vertices)}Z`}
      fill={colors.warning}
      stroke={colors.background}
      strokeLinejoin="round"
    />
  );
}
