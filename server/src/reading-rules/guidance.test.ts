import { expect, it } from 'vitest';
import { getFlag } from './flags.js';
import { getGuidance } from './guidance.js';

const now = new Date('2027-02-01T12:00:00Z');

it.each([
  [{ kind: 'glucose', glucose_mgdl: 53 }, 'very_low_glucose'],
  [{ kind: 'glucose', glucose_mgdl: 54 }, 'low_glucose'],
  [{ kind: 'glucose', glucose_mgdl: 69 }, 'low_glucose'],
  [{ kind: 'glucose', glucose_mgdl: 70 }, null],
  [{ kind: 'glucose', glucose_mgdl: 250 }, null],
  [{ kind: 'bp', systolic: 85, diastolic: 55 }, null],
  [{ kind: 'bp', systolic: 179, diastolic: 119 }, null],
  [{ kind: 'bp', systolic: 180, diastolic: 90 }, 'very_high_bp'],
  [{ kind: 'bp', systolic: 160, diastolic: 120 }, 'very_high_bp'],
])('selects the guidance for %o', (values, expectedGuidance) => {
  const reading = { ...values, flag: getFlag(values), measured_at: now };

  expect(getGuidance(reading, now)).toBe(expectedGuidance);
});

it.each([
  ['2027-02-01T11:00:00Z', 'low_glucose'],
  ['2027-02-01T10:59:59Z', null],
])('gives guidance for one hour: measured at %s', (measured_at, expectedGuidance) => {
  const reading = { kind: 'glucose', glucose_mgdl: 55, flag: 'low', measured_at };

  expect(getGuidance(reading, now)).toBe(expectedGuidance);
});
