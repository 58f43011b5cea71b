import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useField} from 'react-final-form';
import {Keyboard, StyleSheet} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {getCalendarDate} from 'domain/records/calendarDate';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {colors, radii, sizes, spacing} from 'theme/tokens';

interface Props extends FieldProps {
  mode?: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** Shows a local date or time, and opens the platform's picker to change it. */
export function DateField({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate, language} = useFormatter();
  const {DateTimePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = formatDate(value, mode);
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={`${fieldProps.label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.control}>
        <Text variant="label" weight="regular" style={styles.value}>
          {valueText}
        </Text>
        <Icon
          name={mode === 'date' ? 'calendar-month-outline' : 'clock-outline'}
          color={colors.textSecondary}
        />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          accessibilityLabel={fieldProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={pickedValue => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

/** A DateField bound to a `yyyy-mm-dd` value of the enclosing `Form`. */
export function FormDateField({
  name,
  ...fieldProps
}: Omit<Props, 'mode' | 'value' | 'onChange'> & {name: string}): ReactElement {
  const {input, meta} = useField<string>(name, {
    subscription: {value: true, error: true},
  });
  return (
    <DateField
      {...fieldProps}
      value={parseISO(input.value)}
      error={meta.error}
      onChange={date => input.onChange(getCalendarDate(date))}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.raised,
  },
  value: {flex: 1},
});
