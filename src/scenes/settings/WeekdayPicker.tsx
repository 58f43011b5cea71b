import {setDay} from 'date-fns/setDay';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useFormatter} from 'i18n/useFormatter';
import {useIsTextLarge} from 'theme/textScale';
import {colors, radii, sizes, spacing} from 'theme/tokens';
import {useCardContentWidth} from 'theme/windowSize';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
/** Seven touch targets with this gap fit a card on a 390-point screen. */
const GAP = 3;

interface Props {
  accessibilityLabel: string;
  /** 0 is Sunday. */
  weekdays: number[];
  onToggle(weekday: number): void;
}

export function WeekdayPicker({
  accessibilityLabel,
  weekdays,
  onToggle,
}: Props): ReactElement {
  const {formatDate} = useFormatter();
  const rowWidth = useCardContentWidth();
  const isTextLarge = useIsTextLarge();
  const isOneRow = !isTextLarge && rowWidth >= 7 * sizes.touchTarget + 6 * GAP;
  const columnCount = isOneRow ? 7 : isTextLarge ? 3 : 4;
  const minWidth = Math.floor((rowWidth + GAP) / columnCount) - GAP;
  return (
    <Row
      isWrapping
      role="group"
      aria-label={accessibilityLabel}
      style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const label = formatDate(setDay(0, weekday), 'weekday');
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onToggle(weekday)}
            style={[styles.day, {minWidth}, isSelected && styles.selected]}>
            <Text
              weight={isSelected ? 'black' : 'regular'}
              tone={isSelected ? 'primary' : 'secondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: GAP},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
});
