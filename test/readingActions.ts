import { screen } from '@testing-library/react-native';
import { chooseOption, fillField, openTab, pressButton } from './actions';
import { renderApp, restartApp } from './renderApp';

export async function renderHealth(options = {}) {
  const app = await renderApp(options);
  await openTab('Health');
  return app;
}

export async function restartOnHealth(adapters) {
  await restartApp(adapters);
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

export async function deleteReading(rowName) {
  await pressButton(rowName);
  await pressButton('Delete reading');
  await pressButton('Delete');
}

/** Returns the accessible name of each reading row on the screen. */
export function listRowLabels() {
  return screen
    .queryAllByLabelText(/^(Glucose|Blood pressure), /)
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).replace(/\s/g, ' '));
}
