import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, chooseOption, fillField, openTab, pressButton } from './actions';
import { launchApp, renderApp } from './renderApp';

export async function renderHealth(options = {}) {
  const app = await renderApp(options);
  await openTab('Health');
  return app;
}

export async function restartOnHealth(adapters) {
  screen.unmount();
  await launchApp(adapters);
  await openTab('Health');
}

export async function addGlucose(text) {
  await pressButton('Add manually');
  await fillField('Glucose', text);
  await pressButton('Save reading');
}

export async function addBloodPressure(systolic, diastolic) {
  await pressButton('Add manually');
  await chooseOption('Blood pressure');
  await fillField('Systolic', systolic);
  await fillField('Diastolic', diastolic);
  await pressButton('Save reading');
}

export async function selectPickerValue(label, value) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
  }
  fireEvent(screen.UNSAFE_getAllByType(Picker).at(-1), 'valueChange', value);
  await (Platform.OS === 'ios' ? pressButton('Done') : advanceTime());
}

/** Returns the accessible name of each reading row on the screen. */
export function listRowLabels() {
  return screen
    .queryAllByLabelText(/^(Glucose|Blood pressure), /)
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).replace(/\s/g, ' '));
}
