interface Limits {
  min: number;
  max: number;
}

export interface ReadingValues {
  kind: 'glucose' | 'bp';
  glucose_mgdl?: number | null;
  systolic?: number | null;
  diastolic?: number | null;
  pulse?: number | null;
}

/** Maps each invalid field to the text that the user sees beside it. */
export type ReadingErrors = Partial<Record<keyof typeof READING_LIMITS | 'measured_at', string>>;

export const READING_LIMITS = {
  glucose_mgdl: { min: 20, max: 600 },
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
};
export const MAX_NOTE_LENGTH = 1000;
export const MAX_CLOCK_SKEW_MS = 10 * 60_000;
/** Maximum number of readings in one upload request. */
export const MAX_BATCH_SIZE = 500;

const GLUCOSE_MESSAGES = {
  mgdl: 'Glucose must be between 20 and 600 mg/dL',
  mmol: 'Glucose must be between 1.1 and 33.3 mmol/L',
};

const BLOOD_PRESSURE_FIELDS = [
  { name: 'systolic', label: 'Systolic', isRequired: true },
  { name: 'diastolic', label: 'Diastolic', isRequired: true },
  { name: 'pulse', label: 'Pulse', isRequired: false },
] as const;

/** Returns an empty object for valid values. `units` selects only the wording of the message. */
export function validateValues(
  values: ReadingValues,
  units: keyof typeof GLUCOSE_MESSAGES = 'mgdl',
): ReadingErrors {
  if (values.kind === 'bp') {
    return validateBloodPressure(values);
  }
  // Rounding admits 1.1 mmol/L (19.8 mg/dL), which is how the lower limit is displayed.
  const roundedMgdl = Math.round(values.glucose_mgdl ?? NaN);
  return isWithinLimits(roundedMgdl, READING_LIMITS.glucose_mgdl)
    ? {}
    : { glucose_mgdl: GLUCOSE_MESSAGES[units] };
}

export function validateMeasurementTime(measuredAt: Date, now: Date): ReadingErrors {
  return measuredAt.getTime() - now.getTime() > MAX_CLOCK_SKEW_MS
    ? { measured_at: 'The time cannot be in the future' }
    : {};
}

function validateBloodPressure(values: ReadingValues): ReadingErrors {
  const errors: ReadingErrors = {};
  for (const { name, label, isRequired } of BLOOD_PRESSURE_FIELDS) {
    const value = values[name] ?? null;
    const limits = READING_LIMITS[name];
    if (value === null && !isRequired) {
      continue;
    }
    if (value === null || !isWithinLimits(value, limits)) {
      errors[name] = `${label} must be between ${limits.min} and ${limits.max}`;
    } else if (!Number.isInteger(value)) {
      errors[name] = `${label} must be a whole number`;
    }
  }
  const { systolic, diastolic } = values;
  if (systolic && diastolic && systolic <= diastolic && errors.diastolic === undefined) {
    errors.systolic ??= 'Systolic must exceed diastolic';
  }
  return errors;
}

function isWithinLimits(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}
