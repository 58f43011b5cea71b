import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {BallShape} from 'components/TableDiagram/BallShape';
import {projectPoint} from 'components/TableDiagram/projection';
import {useProjection} from 'components/TableDiagram/ProjectionContext';
import {getPositionAt} from 'domain/physics/trajectory';
import type {Kiss, Shot} from 'domain/solver/types';
import type {BallColors} from 'domain/table/ballColors';
import {BALL_INDICES, type BallIndex} from 'domain/table/coordinates';
import {colors, radii} from 'theme/tokens';

const KISS_RING_SIZE = 56;
/** Seconds. */
const KISS_RING_DURATION = 0.8;

interface Props {
  shot: Shot;
  ballColors: BallColors;
  time: SharedValue<number>;
}

function MovingBall({
  shot,
  ballColors,
  time,
  ballIndex,
}: Props & {ballIndex: BallIndex}): ReactElement {
  const projection = useProjection();
  const {recording} = shot;
  const halfSize = projection.ballRadius * 1.4;
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = projectPoint(
      projection,
      getPositionAt(recording, ballIndex, time.get()),
    );
    return {
      transform: [{translateX: x - halfSize}, {translateY: y - halfSize}],
    };
  });
  return (
    <Animated.View
      testID={`moving-ball-${ballIndex}`}
      style={[styles.ball, positionStyle]}>
      <Svg width={2 * halfSize} height={2 * halfSize}>
        <BallShape
          centre={{x: halfSize, y: halfSize}}
          radius={projection.ballRadius}
          color={ballColors[ballIndex]}
          ballIndex={ballIndex}
          isMarked={projection.isHighContrast}
        />
      </Svg>
    </Animated.View>
  );
}

/** A ring that expands from the point of the kiss at the moment of contact. */
function KissRing({
  kiss,
  time,
}: {
  kiss: Kiss;
  time: SharedValue<number>;
}): ReactElement {
  const {x, y} = projectPoint(useProjection(), kiss.point);
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (time.get() - kiss.time) / KISS_RING_DURATION;
    return {
      opacity: progress < 0 ? 0 : Math.max(0, 1 - progress),
      transform: [{scale: interpolate(progress, [0, 1], [0.3, 1], 'clamp')}],
    };
  });
  const position = {left: x - KISS_RING_SIZE / 2, top: y - KISS_RING_SIZE / 2};
  return <Animated.View style={[styles.kissRing, position, pulseStyle]} />;
}

/** The three balls at `time`, animated on the UI thread. */
export function MovingBalls(props: Props): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      {props.shot.kiss && <KissRing kiss={props.shot.kiss} time={props.time} />}
      {BALL_INDICES.map(ballIndex => (
        <MovingBall key={ballIndex} {...props} ballIndex={ballIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  ball: {position: 'absolute'},
  kissRing: {
    position: 'absolute',
    width: KISS_RING_SIZE,
    height: KISS_RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.warning,
  },
});
