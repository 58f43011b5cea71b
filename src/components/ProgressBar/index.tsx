import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme/tokens';

interface Props {
  /** Null for a bar that the enclosing element already describes. */
  accessibilityLabel: string | null;
  /** From 0 to 1. */
  ratio: number;
  color?: string;
}

export function ProgressBar({
  accessibilityLabel,
  ratio,
  color = colors.text,
}: Props): ReactElement {
  const percent = Math.round(100 * Math.min(1, Math.max(0, ratio)));
  return (
    <View
      {...(accessibilityLabel === null
        ? {'aria-hidden': true}
        : {
            accessible: true,
            role: 'progressbar',
            'aria-label': accessibilityLabel,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': percent,
          })}
      style={styles.track}>
      <View
        style={[styles.bar, {width: `${percent}%`, backgroundColor: color}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, backgroundColor: colors.track},
  bar: {height: spacing.xs, borderRadius: radii.pill},
});
