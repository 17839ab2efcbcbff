import { READING_LIMITS } from '../../utils/readingRules';
import type { MeterRecord } from '../DeviceDriver';
import { createMeterTime, getEpochMinutes, type MeterTime } from '../meterTime';

/** A `combined` meter stores both kinds and marks each record's kind in its time frame. */
export type RecordFormat = 'glucose' | 'bp' | 'combined';

const BLOOD_PRESSURE_FLAG = 0x80;
const GLUCOSE_ANALYTE = 0;
const CONTROL_SOLUTION_MODE = 3;
const PLACEHOLDER_VALUE = 0xffff;
const MEAL_CONTEXTS_BY_MODE = [null, 'before_meal', 'after_meal'] as const;

export function parseTime(data: DataView): MeterTime | null {
  const date = data.getUint16(0, true);
  return createMeterTime({
    year: 2000 + (date >> 9),
    month: (date >> 5) & 0x0f,
    day: date & 0x1f,
    hour: data.getUint8(3) & 0x1f,
    minute: data.getUint8(2) & 0x3f,
    second: 0,
  });
}

export function parseRecordCount(data: DataView): number {
  return data.getUint16(0, true);
}

/** Returns null for unprogrammed memory, which would give different meters the same id. */
export function parseSerialNumber(lowData: DataView, highData: DataView): string | null {
  const serialNumber = [highData, lowData]
    .map((data) => data.getUint32(0, true).toString(16).padStart(8, '0'))
    .join('')
    .toUpperCase();
  return /^(0+|F+)$/.test(serialNumber) ? null : serialNumber;
}

export function parseRecord(
  timeData: DataView,
  valueData: DataView,
  format: RecordFormat,
): MeterRecord {
  const time = parseTime(timeData);
  const hasBloodPressureFlag = (timeData.getUint8(2) & BLOOD_PRESSURE_FLAG) !== 0;
  const isBloodPressure = format === 'combined' ? hasBloodPressureFlag : format === 'bp';
  return {
    // Every new measurement shifts the memory positions, so the timestamp serves as the index.
    index: time === null ? null : getEpochMinutes(time),
    rawTime: time,
    localTime: time,
    userNumber: null,
    result: isBloodPressure ? parseBloodPressure(valueData) : parseGlucose(valueData),
  };
}

function parseBloodPressure(data: DataView): MeterRecord['result'] {
  // Byte 1 is the mean pressure on some models and the systolic high byte on others.
  return {
    kind: 'bp',
    systolic: data.getUint8(0),
    diastolic: data.getUint8(2),
    pulse: data.getUint8(3),
  };
}

function parseGlucose(data: DataView): MeterRecord['result'] {
  const value = data.getUint16(0, true);
  const mode = data.getUint8(3) >> 6;
  const analyte = (data.getUint8(3) >> 2) & 0x0f;
  if (mode === CONTROL_SOLUTION_MODE) {
    return 'control_solution';
  }
  if (analyte !== GLUCOSE_ANALYTE) {
    return 'other_analyte';
  }
  if (value === PLACEHOLDER_VALUE) {
    return 'failed_measurement';
  }
  if (value > READING_LIMITS.glucose_mgdl.max) {
    return 'hi';
  }
  if (value < READING_LIMITS.glucose_mgdl.min) {
    return 'lo';
  }
  return {
    kind: 'glucose',
    glucose_mgdl: value,
    meal_context: MEAL_CONTEXTS_BY_MODE[mode] ?? null,
  };
}
