import type {ReactElement} from 'react';
import {useField} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {Field, type FieldProps} from 'components/Field';
import {useFontProps} from 'theme/textScale';
import {colors, radii, sizes, spacing} from 'theme/tokens';

type Props = FieldProps &
  Omit<TextInputProps, 'label' | 'error' | 'style' | 'ref'>;

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {style: font, allowFontScaling} = useFontProps('label', 'regular');
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance="dark"
        // The iOS number pads have no return key.
        inputAccessoryViewButtonLabel={t('common.done')}
        activeOutlineColor={colors.text}
        placeholderTextColor={colors.textSecondary}
        allowFontScaling={allowFontScaling}
        error={Boolean(error)}
        {...inputProps}
        style={[styles.input, {fontSize: font.fontSize}]}
        contentStyle={[
          {fontFamily: font.fontFamily},
          inputProps.multiline && styles.multiline,
        ]}
        outlineStyle={styles.outline}
      />
    </Field>
  );
}

/** A TextField bound to the enclosing react-final-form `Form`. */
export function FormTextField({
  name,
  ...fieldProps
}: Props & {name: string}): ReactElement {
  const {input, meta} = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={input.value}
      onChangeText={input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
      error={meta.touched ? meta.error : undefined}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: sizes.button, backgroundColor: colors.raised},
  multiline: {minHeight: 96, paddingTop: spacing.sm, paddingBottom: spacing.sm},
  outline: {borderRadius: radii.control},
});
