export type Guidance = 'low_glucose' | 'very_low_glucose' | 'very_high_bp';

interface GuidanceInput {
  kind: 'glucose' | 'bp';
  flag: string;
  glucose_mgdl?: number | null;
  measured_at: Date | string;
}

/** Level 2 hypoglycemia is below this value. */
const VERY_LOW_GLUCOSE_MGDL = 54;
const MAX_CURRENT_AGE_MS = 60 * 60_000;

/** Only a current reading calls for action; an older one is history. */
export function isCurrentReading(measuredAt: Date | string, now: Date): boolean {
  return now.getTime() - new Date(measuredAt).getTime() <= MAX_CURRENT_AGE_MS;
}

/** Returns the safety guidance that a reading calls for, or null. */
export function getGuidance(reading: GuidanceInput, now: Date): Guidance | null {
  const { kind, flag, glucose_mgdl, measured_at } = reading;
  if (!isCurrentReading(measured_at, now)) {
    return null;
  }
  if (typeof glucose_mgdl === 'number' && flag === 'low') {
    return Math.round(glucose_mgdl) < VERY_LOW_GLUCOSE_MGDL ? 'very_low_glucose' : 'low_glucose';
  }
  return kind === 'bp' && flag === 'very_high' ? 'very_high_bp' : null;
}
