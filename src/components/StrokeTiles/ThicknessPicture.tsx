import type {ReactElement} from 'react';
import Svg, {Circle} from 'react-native-svg';
import type {BallHit} from 'domain/solver/types';
import type {BallColor} from 'domain/table/ballColors';
import {ballColors, colors} from 'theme/tokens';

interface Props {
  hit: BallHit;
  cueColor: BallColor;
  targetColor: BallColor;
  height: number;
}

/** The overlap of the cue ball and the object ball, seen along the cue. */
export function ThicknessPicture({
  hit,
  cueColor,
  targetColor,
  height,
}: Props): ReactElement {
  const cueX = (hit.side === 'left' ? -1 : 1) * (1 - hit.thickness);
  return (
    <Svg width={height * 1.86} height={height} viewBox="-2.04 -1.1 4.08 2.2">
      <Circle cx={-cueX} r={1} fill={ballColors[targetColor]} />
      <Circle cx={cueX} r={1} fill={ballColors[cueColor]} fillOpacity={0.82} />
      <Circle
        cx={-cueX}
        r={1}
        fill="none"
        stroke={colors.ballShadow}
        strokeWidth={0.04}
      />
    </Svg>
  );
}
