import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, radii, spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              weight="bold"
              align="center"
              tone={isSelected ? 'primary' : 'secondary'}
              maxScale={LIMITED_TEXT_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: {backgroundColor: colors.accentFill},
});
