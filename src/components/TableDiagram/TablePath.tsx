import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {Point} from 'domain/table/coordinates';
import {colors} from 'theme/tokens';
import {createPathData} from './projection';
import {useDiagramPalette, useProjection} from './ProjectionContext';

interface Props {
  points: readonly Point[];
  color?: string;
  /** A secondary path is thin and dashed. */
  isSecondary?: boolean;
}

export function TablePath({
  points,
  color = colors.text,
  isSecondary,
}: Props): ReactElement {
  const projection = useProjection();
  const {lineWeight} = useDiagramPalette();
  const width = Math.min(2.6, 0.6 + projection.scale / 120) * lineWeight;
  return (
    <Path
      d={createPathData(projection, points)}
      fill="none"
      stroke={color}
      strokeWidth={isSecondary ? width * 0.62 : width}
      strokeDasharray={isSecondary ? [width * 2, width * 2.2] : undefined}
      strokeLinejoin="round"
    />
  );
}
