import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Select } from './Select';

jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.useFakeTimers();

const OPTIONS = [
  { value: 'EUR', label: 'Euro' },
  { value: 'USD', label: 'Dollar' },
];

const changePickerValue = (value) =>
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);

const selectValue = Platform.select({
  android: changePickerValue,
  ios: (value) => {
    fireEvent.press(screen.getByRole('button', { name: 'Currency' }));
    changePickerValue(value);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
});

it("reports the value chosen in the platform's picker once", () => {
  const onChange = jest.fn();
  render(<Select label="Currency" options={OPTIONS} value="EUR" onChange={onChange} />);

  selectValue('USD');

  expect(onChange.mock.calls).toEqual([['USD']]);
});
