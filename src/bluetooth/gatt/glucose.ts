import { convertToMgdl } from '../../utils/readingRules';
import type { MeterRecord } from '../DeviceDriver';
import { addMeterMinutes } from '../meterTime';
import type { Measurement } from '../types';
import { FrameReader, hasBit } from './FrameReader';

const MEASUREMENT_BITS = { timeOffset: 0, concentration: 1, molarUnit: 2, status: 3, context: 4 };
const CONTEXT_BITS = { carbohydrate: 0, meal: 1, extendedFlags: 7 };
const STATUS_BITS = { hi: 5, lo: 6 };
/** Every fault but a low battery and a clock fault, which leave the value valid. */
const STATUS_FAULT_MASK = 0b0111_1001_1110;
const CONTROL_SOLUTION_TYPE = 10;
const CONTROL_SOLUTION_LOCATION = 4;
/** A reserved value with which some meters mark a ketone result. */
const KETONE_MEAL_CODE = 6;
const MEAL_CONTEXTS_BY_CODE = new Map<number | null, Measurement['meal_context']>([
  [1, 'before_meal'],
  [2, 'after_meal'],
  [3, 'fasting'],
  [4, 'random'],
  [5, 'random'],
]);

interface GlucoseFrame {
  sequenceNumber: number;
  /** Whether a context frame with the same sequence number follows. */
  hasContext: boolean;
  record: MeterRecord;
}

interface Sample {
  glucoseMgdl: number;
  isControlSolution: boolean;
}

/** Parses a Glucose Measurement (0x2A18). */
export function parseGlucoseMeasurement(frame: Uint8Array): GlucoseFrame {
  const reader = new FrameReader(frame);
  const flags = reader.readUint8();
  const sequenceNumber = reader.readUint16();
  const baseTime = reader.readDateTime();
  const offsetMinutes = hasBit(flags, MEASUREMENT_BITS.timeOffset) ? reader.readInt16() : 0;
  const sample = readSample(reader, flags);
  const status = hasBit(flags, MEASUREMENT_BITS.status) ? reader.readUint16() : 0;
  return {
    sequenceNumber,
    hasContext: hasBit(flags, MEASUREMENT_BITS.context),
    record: {
      index: sequenceNumber,
      rawTime: baseTime,
      localTime: baseTime === null ? null : addMeterMinutes(baseTime, offsetMinutes),
      userNumber: null,
      result: classifySample(sample, status),
    },
  };
}

/** Parses a Glucose Measurement Context (0x2A34) up to its meal field. */
export function parseGlucoseContext(frame: Uint8Array) {
  const reader = new FrameReader(frame);
  const flags = reader.readUint8();
  const sequenceNumber = reader.readUint16();
  reader.skipBytes(hasBit(flags, CONTEXT_BITS.extendedFlags) ? 1 : 0);
  reader.skipBytes(hasBit(flags, CONTEXT_BITS.carbohydrate) ? 3 : 0);
  const mealCode = hasBit(flags, CONTEXT_BITS.meal) ? reader.readUint8() : null;
  return { sequenceNumber, mealCode };
}

export function applyMealCode(record: MeterRecord, mealCode: number | null): MeterRecord {
  if (mealCode === KETONE_MEAL_CODE) {
    return { ...record, result: 'other_analyte' };
  }
  if (typeof record.result === 'string') {
    return record;
  }
  const mealContext = MEAL_CONTEXTS_BY_CODE.get(mealCode) ?? null;
  return { ...record, result: { ...record.result, meal_context: mealContext } };
}

function readSample(reader: FrameReader, flags: number): Sample {
  if (!hasBit(flags, MEASUREMENT_BITS.concentration)) {
    return { glucoseMgdl: NaN, isControlSolution: false };
  }
  // The field is in mol/L (10^3 mmol/L) or kg/L (10^5 mg/dL).
  const glucoseMgdl = hasBit(flags, MEASUREMENT_BITS.molarUnit)
    ? convertToMgdl(reader.readSfloat(3), 'mmol')
    : reader.readSfloat(5);
  const typeAndLocation = reader.readUint8();
  const isControlSolution =
    (typeAndLocation & 0x0f) === CONTROL_SOLUTION_TYPE ||
    typeAndLocation >> 4 === CONTROL_SOLUTION_LOCATION;
  return { glucoseMgdl, isControlSolution };
}

function classifySample(sample: Sample, status: number): MeterRecord['result'] {
  const { glucoseMgdl, isControlSolution } = sample;
  if (isControlSolution) {
    return 'control_solution';
  }
  if ((status & STATUS_FAULT_MASK) !== 0) {
    return 'failed_measurement';
  }
  if (hasBit(status, STATUS_BITS.hi) || glucoseMgdl === Infinity) {
    return 'hi';
  }
  if (hasBit(status, STATUS_BITS.lo) || glucoseMgdl === -Infinity) {
    return 'lo';
  }
  return Number.isNaN(glucoseMgdl)
    ? 'failed_measurement'
    : { kind: 'glucose', glucose_mgdl: glucoseMgdl, meal_context: null };
}
