import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from './actions';

/** Opens the picker of the button `name`, and confirms `localTime` in the phone's time zone. */
export async function pickDateTime(adapters, name, localTime) {
  await pressButton(name);
  act(() => screen.UNSAFE_getByType(adapters.DateTimePicker).props.onConfirm(new Date(localTime)));
  await advanceTime();
}
