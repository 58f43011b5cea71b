import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Icon, type IconName} from 'components/Icon';
import {Text, TONE_COLORS} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, radii, sizes, spacing} from 'theme/tokens';
import {AccentGradient} from './AccentGradient';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  /** A pill for an action inside a card or row. */
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const MAX_LABEL_SCALE = 1.6;

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  isFlexible,
  isDisabled,
  isBusy,
  icon,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const tone =
    variant === 'danger' || variant === 'text' ? 'accent' : 'primary';
  const iconColor = TONE_COLORS[tone];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}>
      {variant === 'primary' && <AccentGradient />}
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          size={sizes.smallIcon}
          color={iconColor}
        />
      ) : (
        icon && <Icon name={icon} size={sizes.smallIcon} color={iconColor} />
      )}
      <Text
        variant={isCompact ? 'body' : 'label'}
        weight="extraBold"
        tone={tone}
        align="center"
        maxScale={MAX_LABEL_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const outlined = {
  backgroundColor: colors.raised,
  borderColor: colors.controlBorder,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  primary: {backgroundColor: colors.accentFill},
  secondary: outlined,
  danger: outlined,
  text: {},
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
  },
  flexible: {flexGrow: 1, flexShrink: 1},
  label: {flexShrink: 1},
});
