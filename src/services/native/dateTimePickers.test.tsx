import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const PICKED_DATE = new Date(2027, 2, 9);

function createProps() {
  return {
    mode: 'date' as const,
    value: new Date(2027, 0, 5),
    maximumDate: new Date(2027, 11, 31),
    language: 'tr',
    accessibilityLabel: 'Tarih',
    confirmLabel: 'Tamam',
    cancelLabel: 'Vazgeç',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describe('AndroidDateTimePicker', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismiss = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockResolvedValue(true);
  beforeEach(() => jest.clearAllMocks());

  it('opens the dialog with the value, the limit and the labels', () => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);

    expect(open.mock.calls[0][0]).toMatchObject({
      mode: 'date',
      value: props.value,
      maximumDate: props.maximumDate,
      positiveButton: {label: 'Tamam'},
      negativeButton: {label: 'Vazgeç'},
    });
  });

  it('does not open the dialog again on a re-render', () => {
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('passes the picked date to the latest onConfirm', () => {
    const latestProps = createProps();
    render(<AndroidDateTimePicker {...createProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);
    open.mock.calls[0][0].onValueChange({}, PICKED_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('closes the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...createProps()} />).unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDateTimePicker', () => {
  function renderAndPickDate() {
    const props = createProps();
    render(<IosDateTimePicker {...props} />);
    const picker = screen.UNSAFE_getByType(NativeDateTimePicker);
    act(() => picker.props.onValueChange({}, PICKED_DATE));
    return props;
  }

  it('reports the picked date on confirm', () => {
    const props = renderAndPickDate();
    fireEvent.press(screen.getByRole('button', {name: 'Tamam'}));

    expect(props.onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('discards the picked date on cancel', () => {
    const props = renderAndPickDate();
    fireEvent.press(screen.getByRole('button', {name: 'Vazgeç'}));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
