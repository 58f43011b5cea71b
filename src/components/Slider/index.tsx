import NativeSlider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {colors, sizes} from 'theme/tokens';

interface Props {
  label: string;
  /** The formatted value with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** A labelled slider with a button at each end for exact steps. */
export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();

  function changeToNearestStep(nextValue: number): void {
    const steppedValue = min + Math.round((nextValue - min) / step) * step;
    // toFixed removes the binary rounding error of a decimal step.
    onChange(Math.min(max, Math.max(min, Number(steppedValue.toFixed(6)))));
  }

  return (
    <Stack gap="none">
      <Row justify="space-between" isWrapping>
        <Text weight="bold" tone="secondary">
          {label}
        </Text>
        <Text variant="label" aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
      </Row>
      <Row gap="xxs">
        <IconButton
          icon="minus-circle-outline"
          accessibilityLabel={t('common.decrease', {label})}
          isDisabled={value <= min}
          onPress={() => changeToNearestStep(value - step)}
        />
        <NativeSlider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          tapToSeek
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={changeToNearestStep}
          minimumTrackTintColor={colors.accentText}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
        <IconButton
          icon="plus-circle-outline"
          accessibilityLabel={t('common.increase', {label})}
          isDisabled={value >= max}
          onPress={() => changeToNearestStep(value + step)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 1},
  slider: {flex: 1, height: sizes.touchTarget},
});
