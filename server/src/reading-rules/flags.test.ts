import { describe, expect, it } from 'vitest';
import { getFlag } from './flags.js';
import { convertToMgdl } from './units.js';

describe.each([null, 'before_meal', 'after_meal', 'random'])('meal context %s', (meal_context) => {
  it.each([
    [69, 3.8, 'low'],
    [70, 3.9, 'normal'],
    [139, 7.7, 'normal'],
    [140, 7.8, 'high'],
    [199, 11.0, 'high'],
    [200, 11.1, 'very_high'],
  ])('flags %d mg/dL and %d mmol/L as %s', (mgdl, mmol, expectedFlag) => {
    expect(getFlag({ glucose_mgdl: mgdl, meal_context })).toBe(expectedFlag);
    expect(getFlag({ glucose_mgdl: convertToMgdl(mmol, 'mmol'), meal_context })).toBe(expectedFlag);
  });
});

it.each([
  [69, 3.8, 'low'],
  [70, 3.9, 'normal'],
  [99, 5.5, 'normal'],
  [100, 5.6, 'high'],
  [125, 6.9, 'high'],
  [126, 7.0, 'very_high'],
])('flags fasting %d mg/dL and %d mmol/L as %s', (mgdl, mmol, expectedFlag) => {
  const meal_context = 'fasting';

  expect(getFlag({ glucose_mgdl: mgdl, meal_context })).toBe(expectedFlag);
  expect(getFlag({ glucose_mgdl: convertToMgdl(mmol, 'mmol'), meal_context })).toBe(expectedFlag);
});

it.each([
  [89, 60, 'low'],
  [89, 85, 'low'],
  [90, 30, 'normal'],
  [129, 79, 'normal'],
  [130, 79, 'high'],
  [129, 80, 'high'],
  [179, 119, 'high'],
  [180, 70, 'very_high'],
  [150, 120, 'very_high'],
])('flags %d/%d as %s', (systolic, diastolic, expectedFlag) => {
  expect(getFlag({ systolic, diastolic })).toBe(expectedFlag);
});
