import {Fragment, type ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {RailNumber} from 'domain/systems/railNumbers';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from 'domain/table/coordinates';
import {TABLE_LENGTH, TABLE_WIDTH} from 'domain/table/dimensions';
import {clampToRange} from 'domain/table/numbers';
import {clampToTable} from 'domain/table/placement';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {colors} from 'theme/tokens';
import {DiagramText, estimateTextWidth, getNumberFontSize} from './DiagramText';
import {projectPoint, type Projection} from './projection';
import {useDiagramPalette, useProjection} from './ProjectionContext';

export const ROLE_COLORS: Record<RailNumber['role'], string> = {
  start: colors.text,
  aim: colors.gold,
  arrival: colors.info,
};

export interface SystemNumbersProps {
  /** The system's numbering. */
  labels?: readonly RailNumber[];
  /** The numbers of one shot, drawn as filled tags. */
  markers?: readonly RailNumber[];
}

/** The space in points around the number of a marker. */
const MARKER_PADDING = 4.5;

interface Tag {
  centre: Point;
  text: string;
  role: RailNumber['role'];
  width: number;
  height: number;
}

/** Returns the pill that holds `text`, moved inside the diagram. */
function layOutTag(
  projection: Projection,
  {point, role}: Pick<RailNumber, 'point' | 'role'>,
  text: string,
  padding: number,
): Tag {
  const fontSize = getNumberFontSize(projection.scale);
  const height = fontSize * 0.8 + 2 * padding;
  const width = Math.max(
    height,
    estimateTextWidth(text, fontSize) + 1.4 * padding,
  );
  const {x, y} = projectPoint(projection, point);
  const centre = {
    x: clampToRange(x, {min: width / 2, max: projection.width - width / 2}),
    y: clampToRange(y, {min: height / 2, max: projection.height - height / 2}),
  };
  return {centre, text, role, width, height};
}

function getPillPathData({centre, width, height}: Tag): string {
  const radius = height / 2;
  const length = width - height;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${centre.x - length / 2} ${centre.y - radius}h${length}${arc} ${height}h${-length}${arc} ${-height}z`;
}

/** Arrival numbers go on the cloth, because start numbers can share their rail. */
function getLabelPoint({role, point}: RailNumber): Point {
  return role === 'arrival'
    ? interpolatePoint(point, clampToTable(point), 1.35)
    : point;
}

/** Returns the labels that no marker would cover, each at its drawn point. */
export function listVisibleLabels(
  {labels = [], markers = []}: SystemNumbersProps,
  {scale}: Projection,
): RailNumber[] {
  const clearance = (2.2 * getNumberFontSize(scale)) / scale;
  return labels
    .filter(label =>
      markers.every(({point}) => getDistance(point, label.point) > clearance),
    )
    .map(label => ({...label, point: getLabelPoint(label)}));
}

/** Returns the two diamonds beside a label in a corner, where one would read as a minus sign. */
function listCornerDiamonds({x, y}: Point): Point[] {
  const nose = {
    x: clampToRange(x, {min: 0, max: TABLE_LENGTH}),
    y: clampToRange(y, {min: 0, max: TABLE_WIDTH}),
  };
  return nose.x !== x && nose.y !== y
    ? [
        {x: nose.x, y},
        {x, y: nose.y},
      ]
    : [];
}

/** A system's numbers on the rails. */
export function SystemNumbers({
  labels = [],
  markers = [],
}: SystemNumbersProps): ReactElement {
  const projection = useProjection();
  const palette = useDiagramPalette();
  const formatter = useFormatter();
  const fontSize = getNumberFontSize(projection.scale);
  const labelTags = listVisibleLabels({labels, markers}, projection).map(
    label =>
      layOutTag(projection, label, formatRailNumber(formatter, label, 0), 0),
  );
  const markerTags = markers.map(marker =>
    layOutTag(
      projection,
      marker,
      formatRailNumber(formatter, marker, 0),
      MARKER_PADDING,
    ),
  );
  const masks = [
    ...labelTags.filter(({role}) => role !== 'arrival'),
    ...labels
      .filter(({role}) => role === 'start')
      .flatMap(({point}) => listCornerDiamonds(point))
      .map(point => layOutTag(projection, {point, role: 'start'}, '', 0)),
  ];
  return (
    <>
      {/* One shape covers all the diamonds under labels: each element is a native view. */}
      {masks.length > 0 && (
        <Path d={masks.map(getPillPathData).join('')} fill={palette.frame} />
      )}
      {labelTags.map(({centre, text, role}, index) => (
        <DiagramText
          key={index}
          centre={centre}
          text={text}
          fontSize={fontSize}
          color={ROLE_COLORS[role]}
        />
      ))}
      {markerTags.map((tag, index) => (
        <Fragment key={index}>
          <Path d={getPillPathData(tag)} fill={ROLE_COLORS[tag.role]} />
          <DiagramText
            centre={tag.centre}
            text={tag.text}
            fontSize={fontSize}
            color={colors.textInverse}
          />
        </Fragment>
      ))}
    </>
  );
}
