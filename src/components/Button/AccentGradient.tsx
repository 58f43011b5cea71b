import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from 'theme/tokens';

/**
 * Darkens both ends of a primary button. The centre is transparent, so that
 * the press feedback drawn behind it stays visible.
 */
export function AccentGradient(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      {/* Android does not resize a shape with a percentage size after a layout. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.accentFillDark} />
            <Stop
              offset="0.5"
              stopColor={colors.accentFillDark}
              stopOpacity={0}
            />
            <Stop offset="1" stopColor={colors.accentFillDark} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
