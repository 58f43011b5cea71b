import type {ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import type {RailNumber} from 'domain/systems/railNumbers';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from 'domain/table/coordinates';
import {clampToRange} from 'domain/table/numbers';
import {clampToTable} from 'domain/table/placement';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {colors} from 'theme/tokens';
import {DiagramText, estimateTextWidth, getNumberFontSize} from './DiagramText';
import {projectPoint} from './projection';
import {useDiagramPalette, useProjection} from './ProjectionContext';

export const ROLE_COLORS: Record<RailNumber['role'], string> = {
  start: colors.text,
  aim: colors.gold,
  arrival: colors.info,
};

interface Props {
  /** The system's numbering. */
  labels?: readonly RailNumber[];
  /** The numbers of one shot, drawn as filled tags. */
  markers?: readonly RailNumber[];
}

interface TagProps {
  centre: Point;
  text: string;
  color: string;
  backgroundColor: string;
  padding: number;
}

function Tag({
  centre,
  text,
  color,
  backgroundColor,
  padding,
}: TagProps): ReactElement {
  const projection = useProjection();
  const fontSize = getNumberFontSize(projection.scale);
  const height = fontSize * 0.8 + 2 * padding;
  const textWidth = estimateTextWidth(text, fontSize);
  const width = Math.max(height, textWidth + 1.4 * padding);
  const x = clampToRange(centre.x, {
    min: width / 2,
    max: projection.width - width / 2,
  });
  const y = clampToRange(centre.y, {
    min: height / 2,
    max: projection.height - height / 2,
  });
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={backgroundColor}
      />
      <DiagramText
        centre={{x, y}}
        text={text}
        fontSize={fontSize}
        color={color}
      />
    </G>
  );
}

/** Arrival numbers go on the cloth, because start numbers can share their rail. */
function getLabelPoint({role, point}: RailNumber): Point {
  return role === 'arrival'
    ? interpolatePoint(point, clampToTable(point), 1.35)
    : point;
}

/** A system's numbers on the rails. A label gives way to a marker that would cover it. */
export function SystemNumbers({
  labels = [],
  markers = [],
}: Props): ReactElement {
  const projection = useProjection();
  const palette = useDiagramPalette();
  const formatter = useFormatter();
  const clearance =
    (2.2 * getNumberFontSize(projection.scale)) / projection.scale;
  const visibleLabels = labels.filter(label =>
    markers.every(marker => getDistance(marker.point, label.point) > clearance),
  );
  return (
    <G>
      {visibleLabels.map((label, index) => (
        <Tag
          key={index}
          centre={projectPoint(projection, getLabelPoint(label))}
          text={formatRailNumber(formatter, label, 0)}
          color={ROLE_COLORS[label.role]}
          backgroundColor={
            label.role === 'arrival' ? colors.transparent : palette.frame
          }
          padding={0}
        />
      ))}
      {markers.map((marker, index) => (
        <Tag
          key={`marker-${index}`}
          centre={projectPoint(projection, marker.point)}
          text={formatRailNumber(formatter, marker, 0)}
          color={colors.textInverse}
          backgroundColor={ROLE_COLORS[marker.role]}
          padding={4.5}
        />
      ))}
    </G>
  );
}
