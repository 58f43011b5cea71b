import type {ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';
import type {BallColor} from 'domain/table/ballColors';
import type {BallIndex, Point} from 'domain/table/coordinates';
import {ballColors, colors} from 'theme/tokens';

/** On a smaller ball, the shadow and highlight would be under one point wide. */
const MIN_SHADED_RADIUS = 3;

interface Props {
  centre: Point;
  radius: number;
  color: BallColor;
  ballIndex: BallIndex;
  /** Marks the first object ball with a dot and the second with a cross. */
  isMarked: boolean;
}

export function BallShape({
  centre: {x, y},
  radius,
  color,
  ballIndex,
  isMarked,
}: Props): ReactElement {
  const armLength = radius * 0.65;
  if (isMarked) {
    return (
      <>
        <Circle
          cx={x}
          cy={y}
          r={radius - 0.5}
          fill={ballColors[color]}
          stroke={colors.text}
        />
        {ballIndex === 1 && (
          <Circle cx={x} cy={y} r={radius * 0.42} fill={colors.background} />
        )}
        {ballIndex === 2 && (
          <Path
            d={`M${x - armLength} ${y}H${x + armLength}M${x} ${y - armLength}V${y + armLength}`}
            stroke={colors.background}
            strokeWidth={radius * 0.36}
          />
        )}
      </>
    );
  }
  if (radius < MIN_SHADED_RADIUS) {
    return <Circle cx={x} cy={y} r={radius} fill={ballColors[color]} />;
  }
  return (
    <>
      <Circle
        cx={x + radius * 0.14}
        cy={y + radius * 0.2}
        r={radius}
        fill={colors.ballShadow}
      />
      <Circle cx={x} cy={y} r={radius} fill={ballColors[color]} />
      <Circle
        cx={x - radius * 0.32}
        cy={y - radius * 0.36}
        r={radius * 0.26}
        fill={colors.ballHighlight}
      />
    </>
  );
}
