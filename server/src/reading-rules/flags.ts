export const FLAGS = ['low', 'normal', 'high', 'very_high'] as const;
export type Flag = (typeof FLAGS)[number];

interface FlagInput {
  glucose_mgdl?: number | null;
  meal_context?: string | null;
  systolic?: number | null;
  diastolic?: number | null;
}

/** A value is low below `low`, high from `high` and very high from `veryHigh`. */
export const FLAG_THRESHOLDS = {
  glucose: { low: 70, high: 140, veryHigh: 200 },
  fastingGlucose: { low: 70, high: 100, veryHigh: 126 },
  systolic: { low: 90, high: 130, veryHigh: 180 },
  diastolic: { low: 0, high: 80, veryHigh: 120 },
};

const FLAG_PRECEDENCE: Flag[] = ['very_high', 'low', 'high'];

/** Returns the flag of a reading or of a mean. */
export function getFlag({ glucose_mgdl, meal_context, systolic, diastolic }: FlagInput): Flag {
  if (typeof glucose_mgdl === 'number') {
    return classifyValue(glucose_mgdl, meal_context === 'fasting' ? 'fastingGlucose' : 'glucose');
  }
  if (typeof systolic !== 'number' || typeof diastolic !== 'number') {
    throw new Error('Expected glucose_mgdl, or both systolic and diastolic');
  }
  const flags = [classifyValue(systolic, 'systolic'), classifyValue(diastolic, 'diastolic')];
  return FLAG_PRECEDENCE.find((flag) => flags.includes(flag)) ?? 'normal';
}

function classifyValue(value: number, scale: keyof typeof FLAG_THRESHOLDS): Flag {
  const { low, high, veryHigh } = FLAG_THRESHOLDS[scale];
  // The flag must agree with the displayed value: 11.1 mmol/L is 199.98 mg/dL and very high.
  const roundedValue = Math.round(value);
  if (roundedValue >= veryHigh) {
    return 'very_high';
  }
  if (roundedValue >= high) {
    return 'high';
  }
  return roundedValue < low ? 'low' : 'normal';
}
