import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

/** Scales its content up once on mount, unless motion is reduced. */
export function PopIn({style, ...viewProps}: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...viewProps}
      style={[style, !isMotionReduced && styles.popIn]}
    />
  );
}

const styles = css.create({
  popIn: {
    animationName: {
      from: {transform: [{scale: 0}]},
      '70%': {transform: [{scale: 1.08}]},
      to: {transform: [{scale: 1}]},
    },
    animationDuration: 300,
    animationTimingFunction: 'ease-out',
  },
});
