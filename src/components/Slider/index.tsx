import NativeSlider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {clampToRange} from 'domain/table/numbers';
import {useChangeAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n/useTranslation';
import {colors, sizes} from 'theme/tokens';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props {
  label: string;
  /** The formatted value with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Limits the text of a slider that does not scroll. */
  maxTextScale?: number;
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
  maxTextScale,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  useChangeAnnouncement(valueText);
  const countSteps = (position: number): number =>
    Math.round((position - min) / step);

  function changeToNearestStep(nextValue: number): void {
    const steppedValue = min + countSteps(nextValue) * step;
    // toFixed removes the binary rounding error of a decimal step.
    onChange(clampToRange(Number(steppedValue.toFixed(6)), {min, max}));
  }

  return (
    <Stack gap="none">
      <Row justify="space-between" isWrapping>
        <Text weight="bold" tone="secondary" maxScale={maxTextScale}>
          {label}
        </Text>
        <Text variant="label" maxScale={maxTextScale} style={styles.value}>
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
        {/* The native slider takes no `aria-*` props, and VoiceOver would move it by a tenth of its range. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          // Both platforms take only integers here.
          aria-valuemin={0}
          aria-valuemax={countSteps(max)}
          aria-valuenow={countSteps(value)}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({nativeEvent: {actionName}}) =>
            changeToNearestStep(
              value + (actionName === 'increment' ? step : -step),
            )
          }
          style={styles.control}>
          <View aria-hidden>
            <NativeSlider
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
          </View>
        </View>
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
  control: {flex: 1},
  slider: {height: sizes.touchTarget},
});
