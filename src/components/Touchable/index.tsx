import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {colors, DISABLED_OPACITY, sizes} from 'theme/tokens';

export interface TouchableProps extends AccessibilityProps {
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: labelled, thumb-sized, with press feedback. */
export function Touchable({
  accessibilityLabel,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  children,
  ...accessibilityProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      {...accessibilityProps}
      aria-label={accessibilityLabel}
      role={role}
      borderless
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  disabled: {opacity: DISABLED_OPACITY},
});
