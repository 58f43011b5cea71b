import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, sizes, spacing} from 'theme/tokens';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` for one choice of a group, `checkbox` for several. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
}: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      <Text weight="bold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + 2,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
});
