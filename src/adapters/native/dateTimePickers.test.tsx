import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.useFakeTimers();

const NEW_DATE = new Date('2027-01-20T10:00');
const NEW_DATE_AND_TIME = new Date('2027-01-20T07:30');

function renderPicker(Picker) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <Picker title="Time" mode="datetime" value={new Date('2027-02-01T10:00')} {...handlers} />,
  );
  return handlers;
}

describe('AndroidDateTimePicker', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens the time dialog on the chosen date', () => {
    renderPicker(AndroidDateTimePicker);

    getOpenDialog().onValueChange({}, NEW_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: NEW_DATE });
  });

  it('confirms only after both dialogs', () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker);

    getOpenDialog().onValueChange({}, NEW_DATE);
    getOpenDialog().onValueChange({}, NEW_DATE_AND_TIME);

    expect(onConfirm.mock.calls).toEqual([[NEW_DATE_AND_TIME]]);
  });

  it('cancels when the time dialog is dismissed', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);
    getOpenDialog().onValueChange({}, NEW_DATE);

    getOpenDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when a dialog fails to open', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);

    getOpenDialog().onError(new Error('No activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('IosDateTimePicker', () => {
  it("confirms the wheel's value on Done", () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, NEW_DATE_AND_TIME));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[NEW_DATE_AND_TIME]]);
  });
});
