import {useEffect, useRef, useState, type ReactElement, type Ref} from 'react';
import {useField} from 'react-final-form';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {useTranslation} from 'i18n/useTranslation';
import {useFontProps} from 'theme/textScale';
import {colors, radii, sizes, spacing} from 'theme/tokens';

type Props = FieldProps &
  Omit<TextInputProps, 'style'> & {ref?: Ref<TextInput>};

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {style: font, allowFontScaling} = useFontProps('label', 'regular');
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance="dark"
        // The iOS number pads have no return key.
        inputAccessoryViewButtonLabel={t('common.done')}
        cursorColor={colors.text}
        // iOS also draws the caret in this colour, and Android draws it opaque behind white text.
        selectionColor={Platform.select({
          ios: colors.text,
          default: colors.fieldBorder,
        })}
        placeholderTextColor={colors.textSecondary}
        allowFontScaling={allowFontScaling}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {fontFamily: font.fontFamily, fontSize: font.fontSize},
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
}

/** A TextField bound to the enclosing react-final-form `Form`. */
export function FormTextField({
  name,
  ...fieldProps
}: Props & {name: string}): ReactElement {
  const {input, meta} = useField<string>(name, {
    subscription: {value: true, active: true, touched: true, error: true},
  });
  const inputRef = useRef<TextInput>(null);
  const isActive = meta.active;
  // The form can make a field active, such as the first invalid one.
  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    }
  }, [isActive]);
  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={input.value}
      onChangeText={input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
      error={meta.touched ? meta.error : undefined}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.raised,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
  // An outline thickens the border without moving the text.
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.warning,
    outlineColor: colors.warning,
    outlineWidth: 1,
  },
});
