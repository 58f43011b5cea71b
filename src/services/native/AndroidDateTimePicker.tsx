import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from 'services/types';

/** Shows the system dialog for as long as it is mounted. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {mode} = props;
  const confirmValue = useEffectEvent((value: Date) => props.onConfirm(value));
  const dismissDialog = useEffectEvent(() => props.onDismiss());
  // Opening the dialog again on a re-render would reset the user's selection.
  const getDialogOptions = useEffectEvent(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    positiveButton: {label: props.confirmLabel},
    negativeButton: {label: props.cancelLabel},
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
