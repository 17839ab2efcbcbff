import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, pressButton } from './actions';

/** Opens the picker of the button `name`, and confirms `localTime` in the phone's time zone. */
export async function pickDateTime(adapters, name, localTime) {
  await pressButton(name);
  act(() => screen.UNSAFE_getByType(adapters.DateTimePicker).props.onConfirm(new Date(localTime)));
  await advanceTime();
}

export async function selectPickerValue(label, value) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
  }
  fireEvent(screen.UNSAFE_getAllByType(Picker).at(-1), 'valueChange', value);
  await (Platform.OS === 'ios' ? pressButton('Done') : advanceTime());
}
