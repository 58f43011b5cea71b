import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line} from 'react-native-svg';
import {
  createProjection,
  FRAME_WIDTH,
  projectPoint,
} from 'components/TableDiagram/projection';
import {useProjection} from 'components/TableDiagram/ProjectionContext';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from 'domain/table/coordinates';
import {
  BALL_DIAMETER,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {HORIZONTAL_VIEW} from 'domain/table/tableView';
import {colors} from 'theme/tokens';

export const IMAGE_COLOR = colors.success;
const TAG_CLEARANCE = 13;

/** Returns the metres of room that `image` needs above the diagram's frame. */
function getOverhang(image: Point): number {
  return Math.max(0, image.y + BALL_DIAMETER - TABLE_WIDTH - FRAME_WIDTH);
}

/** Returns the point for the aim's tag, moved along the rail if it would cover `image`. */
export function getAimTagPoint(
  aimPoint: Point,
  image: Point,
  diagramWidth: number,
): Point {
  const {scale} = createProjection(HORIZONTAL_VIEW, diagramWidth, false);
  const clearance = TAG_CLEARANCE / scale + BALL_DIAMETER;
  return getDistance(aimPoint, image) < clearance
    ? {x: image.x + Math.sign(aimPoint.x - image.x) * clearance, y: aimPoint.y}
    : aimPoint;
}

/** Reserves the room for a MirrorImage above a diagram of the same width. */
export function MirrorImageSpacer({
  image,
}: {
  image: Point;
}): ReactElement | null {
  const overhang = getOverhang(image);
  return overhang > 0 ? (
    <View style={{aspectRatio: (TABLE_LENGTH + 2 * FRAME_WIDTH) / overhang}} />
  ) : null;
}

/** An overlay that joins the first ball, and the aim, to the ball's image behind the N rail. */
export function MirrorImage({
  image,
  ball,
  aimPoint,
}: {
  image: Point;
  ball: Point;
  aimPoint: Point;
}): ReactElement {
  const projection = useProjection();
  const overhang = getOverhang(image) * projection.scale;
  const from = projectPoint(projection, ball);
  const to = projectPoint(projection, image);
  // The line starts clear of the aim's tag.
  const tagCentre = projectPoint(projection, aimPoint);
  const aim = interpolatePoint(
    tagCentre,
    to,
    Math.min(1, TAG_CLEARANCE / getDistance(tagCentre, to)),
  );
  return (
    <View aria-hidden style={[styles.overlay, {top: -overhang}]}>
      <Svg width={projection.width} height={projection.height + overhang}>
        <G transform={`translate(0 ${overhang})`} stroke={IMAGE_COLOR}>
          <Line
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            strokeDasharray={[1.5, 3]}
          />
          <Line
            x1={aim.x}
            y1={aim.y}
            x2={to.x}
            y2={to.y}
            stroke={colors.gold}
            strokeDasharray={[3, 3]}
          />
          <Circle
            cx={to.x}
            cy={to.y}
            r={projection.ballRadius}
            fill={colors.successTint}
            strokeWidth={1.5}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', pointerEvents: 'none'},
});
