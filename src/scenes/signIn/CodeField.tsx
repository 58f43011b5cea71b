import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {colors, radii} from 'theme/tokens';
import {CODE_LENGTH} from './input';

interface Props extends FieldProps {
  code: string;
  onChangeText(text: string): void;
}

/** Draws one cell per digit under a single input, which takes typing, paste and autofill. */
export function CodeField({
  code,
  onChangeText,
  ...fieldProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const {label, error, hint} = fieldProps;
  return (
    <Field {...fieldProps}>
      <View>
        <Row aria-hidden>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== undefined && styles.invalidCell,
                isFocused && index === code.length && styles.activeCell,
              ]}>
              <Text variant="heading">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={code}
          selection={{start: code.length, end: code.length}}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  activeCell: {borderWidth: 2, borderColor: colors.text},
  invalidCell: {borderColor: colors.warning},
  input: {
    ...StyleSheet.absoluteFill,
    color: colors.transparent,
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
});
