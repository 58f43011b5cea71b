import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {TIP_OFFSET, type TipPosition} from 'domain/systems/strokeSetting';
import type {BallColor} from 'domain/table/ballColors';
import {ballColors, colors} from 'theme/tokens';

const RING_TIP_COUNTS = [1, 2, 3];

interface Props {
  /** Null draws no tip. */
  tip: TipPosition | null;
  size: number;
  color?: BallColor;
}

/** The cue ball as the player sees it, with a ring for each tip. */
export function TipPicture({tip, size, color = 'white'}: Props): ReactElement {
  const guideProps = {
    stroke: colors.ballShadow,
    strokeWidth: 1.4 / size,
    fill: 'none',
  };
  return (
    <Svg width={size} height={size} viewBox="-1.04 -1.04 2.08 2.08">
      <Circle r={1} fill={ballColors[color]} />
      <Path d="M-1 0H1M0 -1V1" {...guideProps} />
      {RING_TIP_COUNTS.map(tipCount => (
        <Circle key={tipCount} r={tipCount * TIP_OFFSET} {...guideProps} />
      ))}
      {tip && (
        <Circle
          cx={tip.sideTips * TIP_OFFSET}
          cy={-tip.verticalTips * TIP_OFFSET}
          r={Math.min(0.22, Math.max(0.11, 9 / size))}
          fill={colors.accentFill}
        />
      )}
    </Svg>
  );
}
