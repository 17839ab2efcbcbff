import { isNotNil } from 'es-toolkit';
import type { FieldErrors } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { validateMeasurementTime, validateValues } from '../../reading-rules/limits.js';
import type { NewReading } from './insert.js';

const INAPPLICABLE_FIELDS = {
  glucose: ['systolic', 'diastolic', 'pulse'],
  bp: ['glucose_mgdl'],
} as const;

/** Returns an empty object for a valid reading. */
export function validateReading({ now, user }: UserContext, reading: NewReading): FieldErrors {
  const fieldErrors: FieldErrors = {
    ...validateValues(reading, user.units),
    ...validateMeasurementTime(reading.measured_at, now),
  };
  for (const fieldName of INAPPLICABLE_FIELDS[reading.kind]) {
    if (isNotNil(reading[fieldName])) {
      fieldErrors[fieldName] = 'This does not apply to this type of reading';
    }
  }
  return fieldErrors;
}
