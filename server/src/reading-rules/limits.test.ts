import { expect, it } from 'vitest';
import { validateMeasurementTime, validateValues } from './limits.js';
import { convertToMgdl } from './units.js';

it.each([
  [19, 'mgdl', 'Glucose must be between 20 and 600 mg/dL'],
  [20, 'mgdl', undefined],
  [600, 'mgdl', undefined],
  [601, 'mgdl', 'Glucose must be between 20 and 600 mg/dL'],
  [NaN, 'mgdl', 'Glucose must be between 20 and 600 mg/dL'],
  [1.0, 'mmol', 'Glucose must be between 1.1 and 33.3 mmol/L'],
  [1.1, 'mmol', undefined],
  [33.3, 'mmol', undefined],
  [33.4, 'mmol', 'Glucose must be between 1.1 and 33.3 mmol/L'],
])('validates glucose %d %s', (value, units, expectedMessage) => {
  const values = { kind: 'glucose', glucose_mgdl: convertToMgdl(value, units) };

  expect(validateValues(values, units)).toEqual({ glucose_mgdl: expectedMessage });
});

it.each([
  [60, 30, 30],
  [260, 160, 220],
  [81, 80, null],
])('accepts %d/%d with pulse %s', (systolic, diastolic, pulse) => {
  expect(validateValues({ kind: 'bp', systolic, diastolic, pulse })).toEqual({});
});

it.each([
  [59, 40, 70, { systolic: 'Systolic must be between 60 and 260' }],
  [261, 80, 70, { systolic: 'Systolic must be between 60 and 260' }],
  [120, 29, 70, { diastolic: 'Diastolic must be between 30 and 160' }],
  [200, 161, 70, { diastolic: 'Diastolic must be between 30 and 160' }],
  [120, null, 70, { diastolic: 'Diastolic must be between 30 and 160' }],
  [120, 80, 29, { pulse: 'Pulse must be between 30 and 220' }],
  [120, 80, 221, { pulse: 'Pulse must be between 30 and 220' }],
  [120.5, 80, 70, { systolic: 'Systolic must be a whole number' }],
  [120, 120, 70, { systolic: 'Systolic must exceed diastolic' }],
  [120, 130, 70, { systolic: 'Systolic must exceed diastolic' }],
])('rejects %s/%s with pulse %s', (systolic, diastolic, pulse, expectedErrors) => {
  expect(validateValues({ kind: 'bp', systolic, diastolic, pulse })).toEqual(expectedErrors);
});

it.each([
  ['2027-02-01T12:10:00Z', {}],
  ['2027-02-01T12:10:01Z', { measured_at: 'The time cannot be in the future' }],
])('validates the time %s at 12:00', (measuredAt, expectedErrors) => {
  const now = new Date('2027-02-01T12:00:00Z');

  expect(validateMeasurementTime(new Date(measuredAt), now)).toEqual(expectedErrors);
});
