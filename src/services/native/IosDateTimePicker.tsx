import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Button} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DateTimePickerProps} from 'services/types';
import {colors, radii, sizes, spacing} from 'theme/tokens';

/** The iOS picker is a bare control, so this adds its sheet and its buttons. */
export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  accessibilityLabel,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [draftValue, setDraftValue] = useState(value);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.md}]}>
          <NativeDateTimePicker
            accessibilityLabel={accessibilityLabel}
            display="spinner"
            locale={language}
            maximumDate={maximumDate}
            minimumDate={minimumDate}
            mode={mode}
            onValueChange={(_event, date) => setDraftValue(date)}
            style={styles.picker}
            themeVariant="dark"
            value={draftValue}
          />
          <View style={styles.actions}>
            <Button
              contentStyle={styles.buttonContent}
              mode="outlined"
              onPress={() => onDismiss()}
              style={styles.button}
              textColor={colors.text}>
              {cancelLabel}
            </Button>
            <Button
              buttonColor={colors.accentFill}
              contentStyle={styles.buttonContent}
              mode="contained"
              onPress={() => onConfirm(draftValue)}
              style={styles.button}
              textColor={colors.text}>
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.raised,
  },
  picker: {alignSelf: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  button: {flexGrow: 1, borderRadius: radii.control},
  buttonContent: {minHeight: sizes.button},
});
