import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import type {DateTimePickerProps} from 'services/types';

const INPUT_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const pattern = INPUT_PATTERNS[props.mode];
  const [text, setText] = useState(format(props.value, pattern));
  return (
    <Sheet
      title={props.accessibilityLabel}
      onDismiss={props.onDismiss}
      footer={
        <Button
          label={props.confirmLabel}
          isDisabled={text === ''}
          onPress={() => props.onConfirm(parse(text, pattern, props.value))}
        />
      }>
      <input
        type={props.mode}
        aria-label={props.accessibilityLabel}
        value={text}
        min={props.minimumDate && format(props.minimumDate, pattern)}
        max={props.maximumDate && format(props.maximumDate, pattern)}
        onChange={event => setText(event.target.value)}
        style={{padding: 12, borderRadius: 14, font: '18px Nunito-Regular'}}
      />
    </Sheet>
  );
}
