import type {ReactElement} from 'react';
import {Image, StyleSheet, View, type TransformsStyle} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {PhotoSize} from 'domain/camera/photoSize';
import type {Point} from 'domain/table/coordinates';
import {clampToRange} from 'domain/table/numbers';
import {colors, spacing} from 'theme/tokens';

const RADIUS = 54;
const DIAMETER = 2 * RADIUS;
const ZOOM = 4;
/** From the point to the magnifier's centre, clear of a fingertip. */
const DISTANCE = RADIUS + 40;
const CROSSHAIR_GAP = 3;
const ARM_LENGTH = RADIUS - CROSSHAIR_GAP;
const CROSSHAIR_PATH = [
  `M0 ${RADIUS}h${ARM_LENGTH}`,
  `M${DIAMETER} ${RADIUS}h${-ARM_LENGTH}`,
  `M${RADIUS} 0v${ARM_LENGTH}`,
  `M${RADIUS} ${DIAMETER}v${-ARM_LENGTH}`,
].join('');

interface Props {
  uri: string;
  frameSize: PhotoSize;
  /** In points of the frame. Null hides the magnifier and keeps its image loaded. */
  point: Point | null;
  color: string;
}

/** Above the point, or beside it when the frame has no room above. */
function getCentre(point: Point, frameSize: PhotoSize): Point {
  const margin = RADIUS + spacing.xxs;
  const sideOffset = point.x < frameSize.width / 2 ? DISTANCE : -DISTANCE;
  const hasRoomAbove = point.y - DISTANCE >= margin;
  return {
    x: clampToRange(point.x + (hasRoomAbove ? 0 : sideOffset), {
      min: margin,
      max: frameSize.width - margin,
    }),
    y: Math.max(margin, point.y - DISTANCE),
  };
}

function createTranslation(x: number, y: number): TransformsStyle {
  return {transform: [{translateX: x}, {translateY: y}]};
}

export function Magnifier({uri, frameSize, point, color}: Props): ReactElement {
  const {x, y} = point ?? {x: 0, y: 0};
  const centre = getCentre({x, y}, frameSize);
  return (
    <View
      aria-hidden
      style={[
        styles.lens,
        createTranslation(centre.x - RADIUS, centre.y - RADIUS),
        {opacity: point ? 1 : 0},
      ]}>
      <Image
        source={{uri}}
        resizeMethod="none"
        style={[
          {width: frameSize.width * ZOOM, height: frameSize.height * ZOOM},
          createTranslation(RADIUS - x * ZOOM, RADIUS - y * ZOOM),
        ]}
      />
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Path d={CROSSHAIR_PATH} stroke={colors.ballShadow} strokeWidth={3} />
        <Path d={CROSSHAIR_PATH} stroke={colors.text} />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
});
