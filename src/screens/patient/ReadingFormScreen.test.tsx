import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  chooseOption,
  fillField,
  openTab,
  pressButton,
  setOnline,
} from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { pickDateTime, selectPickerValue } from '../../../test/pickerActions';
import {
  addBloodPressure,
  addGlucose,
  listRowLabels,
  renderHealth,
} from '../../../test/readingActions';
import { renderApp } from '../../../test/renderApp';
import { failNextStorageCall } from '../../../test/storage';

it('opens with the focus on glucose and a keypad that has a decimal separator', async () => {
  await renderHealth({ user: buildPatient({ units: 'mmol' }) });

  await pressButton('Add manually');

  expect(screen.getByLabelText('Glucose').props).toMatchObject({
    autoFocus: true,
    inputMode: 'decimal',
  });
});

it('saves the value, meal context, time and note', async () => {
  const readings = [];
  const { adapters } = await renderHealth({ readings });
  await pressButton('Add manually');

  await fillField('Glucose', '104');
  await selectPickerValue('Meal', 'fasting');
  await pickDateTime(adapters, 'Measured', '2027-02-01T07:30');
  await fillField('Note', ' Slept badly ');
  await advanceTime(120_000);
  await pressButton('Save reading');

  expect(readings).toMatchObject([
    {
      glucose_mgdl: 104,
      meal_context: 'fasting',
      measured_at: '2027-02-01T12:30:00.000Z',
      utc_offset_minutes: -300,
      note: 'Slept badly',
    },
  ]);
});

it('uses the current time when the form has been open for a while', async () => {
  await renderHealth();
  await pressButton('Add manually');
  await advanceTime(180_000);

  await fillField('Glucose', '104');
  await pressButton('Save reading');

  expect(listRowLabels()).toEqual(['Glucose, 104 mg/dL, Normal, Today, 10:13 AM']);
});

it('rejects a time in the future', async () => {
  const { adapters } = await renderHealth();
  await pressButton('Add manually');
  await fillField('Glucose', '104');

  await pickDateTime(adapters, 'Measured', '2027-02-01T10:21');
  await pressButton('Save reading');

  expect(screen.getByText('The time cannot be in the future')).toBeVisible();
});

it('shows the comparison error until the diastolic value is corrected', async () => {
  await renderHealth();
  await addBloodPressure('120', '130');
  expect(screen.getByText('Systolic must exceed diastolic')).toBeVisible();

  await fillField('Diastolic', '80');

  expect(screen.queryByText('Systolic must exceed diastolic')).toBeNull();
});

it('ignores what was typed for the other kind', async () => {
  const readings = [];
  await renderHealth({ readings });
  await addBloodPressure('120', '130');

  await chooseOption('Glucose');
  await fillField('Glucose', '104');
  await pressButton('Save reading');

  expect(readings).toMatchObject([{ kind: 'glucose', systolic: null, diastolic: null }]);
});

it('keeps the typed value and shows an error when the phone cannot store it', async () => {
  await renderHealth();
  await pressButton('Add manually');
  await fillField('Glucose', '104');
  failNextStorageCall('multiSet');

  await pressButton('Save reading');

  expect(screen.getByText('This couldn’t be saved on your phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Glucose')).toHaveDisplayValue('104');
});

it('saves offline on a phone that has never loaded the history', async () => {
  const { api } = await renderApp();
  await setOnline(api, false);
  await openTab('Health');

  await addGlucose('104');

  expect(listRowLabels()).toEqual([
    'Glucose, 104 mg/dL, Normal, Today, 10:10 AM, Waiting to upload',
  ]);
  expect(screen.getByText('Earlier readings didn’t load')).toBeVisible();
});

it.each([
  ['Your blood sugar is low', () => addGlucose('69')],
  ['Your blood sugar is very low', () => addGlucose('53')],
  ['Your blood pressure is very high', () => addBloodPressure('180', '95')],
])('shows "%s" offline, and that relatives have not been told', async (title, addReading) => {
  const { api } = await renderHealth();
  await setOnline(api, false);

  await addReading();

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(/haven’t been told yet/)).toBeVisible();
});

it('keeps the guidance but not the note on relatives after the upload', async () => {
  const { api } = await renderHealth();
  api.setError('GET /patients/:id/readings/:readingId', 500, 'internal_error');

  await addGlucose('55');

  expect(screen.getByText('Your blood sugar is low')).toBeVisible();
  expect(screen.queryByText(/haven’t been told yet/)).toBeNull();
});

it('announces the guidance to screen readers', async () => {
  await renderHealth();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await addGlucose('55');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your blood sugar is low',
  );
});

describe('a value typed as mg/dL that is valid in mmol/L', () => {
  it.each([
    ['6,2', 'Glucose, 112 mg/dL, Normal, Today, 10:10 AM'],
    ['22,5', 'Glucose, 405 mg/dL, Very high, Today, 10:10 AM'],
  ])('converts %s after the user chooses mmol/L', async (text, expected) => {
    await renderHealth();
    await addGlucose(text);

    await chooseOption('mmol/L');
    await pressButton('Save reading');

    expect(listRowLabels()).toEqual([expected]);
  });

  it('is saved after the user confirms mg/dL', async () => {
    await renderHealth();
    await addGlucose('33');

    await pressButton('Yes, save as mg/dL');

    expect(screen.getByText('Your blood sugar is very low')).toBeVisible();
  });

  it('is not saved when the user declines mg/dL', async () => {
    const readings = [];
    await renderHealth({ readings });
    await addGlucose('22');

    await pressButton('No, choose the unit');

    expect(readings).toEqual([]);
    expect(screen.getByText('Which unit does your meter show?')).toBeVisible();
  });
});
