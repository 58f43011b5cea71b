import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polygon} from 'react-native-svg';
import {DiagramText} from 'components/TableDiagram/DiagramText';
import {CORNER_COUNT, sortCorners} from 'domain/camera/corners';
import type {PhotoSize} from 'domain/camera/photoSize';
import type {Point} from 'domain/table/coordinates';
import {colors} from 'theme/tokens';
import {getTapColor} from './tapColors';

const MARKER_RADIUS = 11;

/** All coordinates are in points of the frame. */
interface Props {
  size: PhotoSize;
  taps: readonly Point[];
  gridLines?: readonly (readonly Point[])[];
  problemIndex?: number;
}

function Marker({
  tap,
  tapIndex,
  hasProblem,
}: {
  tap: Point;
  tapIndex: number;
  hasProblem: boolean;
}): ReactElement {
  const ring = {cx: tap.x, cy: tap.y, r: MARKER_RADIUS};
  if (hasProblem) {
    return (
      <G>
        <Circle {...ring} fill={colors.warning} stroke={colors.background} />
        <DiagramText
          centre={tap}
          text="!"
          fontSize={16}
          color={colors.textInverse}
        />
      </G>
    );
  }
  const color = getTapColor(tapIndex);
  return (
    <G>
      <Circle
        {...ring}
        fill="none"
        stroke={colors.ballShadow}
        strokeWidth={4.5}
      />
      <Circle {...ring} fill="none" stroke={color} strokeWidth={2} />
      <Circle
        {...ring}
        r={1.2}
        fill={tapIndex < CORNER_COUNT ? color : colors.background}
      />
    </G>
  );
}

/** The taps, the table's outline and its diamond grid, drawn above a photo or the live view. */
export function PhotoOverlay({
  size,
  taps,
  gridLines = [],
  problemIndex,
}: Props): ReactElement {
  const outline = sortCorners(taps.slice(0, CORNER_COUNT));
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg {...size}>
        {gridLines.map(([from, to], index) => (
          <Line
            key={index}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={colors.text}
            strokeOpacity={0.55}
            strokeWidth={0.8}
          />
        ))}
        {outline.length === CORNER_COUNT && (
          <Polygon
            points={outline.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={getTapColor(0)}
            strokeWidth={1.2}
          />
        )}
        {taps.map((tap, index) => (
          <Marker
            key={index}
            tap={tap}
            tapIndex={index}
            hasProblem={index === problemIndex}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', pointerEvents: 'none'},
});
