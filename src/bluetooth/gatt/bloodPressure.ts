import type { MeterRecord } from '../DeviceDriver';
import { FrameReader, hasBit } from './FrameReader';

const FLAG_BITS = { kilopascalUnit: 0, timestamp: 1, pulse: 2, userId: 3 };
const MMHG_PER_KPA = 7.50062;
const MEAN_PRESSURE_BYTE_COUNT = 2;

/** Parses a Blood Pressure Measurement (0x2A35) up to its status field, which is advisory. */
export function parseBloodPressureMeasurement(frame: Uint8Array): {
  hasTimestampField: boolean;
  record: MeterRecord;
} {
  const reader = new FrameReader(frame);
  const flags = reader.readUint8();
  const unitFactor = hasBit(flags, FLAG_BITS.kilopascalUnit) ? MMHG_PER_KPA : 1;
  const systolic = Math.round(reader.readSfloat() * unitFactor);
  const diastolic = Math.round(reader.readSfloat() * unitFactor);
  reader.skipBytes(MEAN_PRESSURE_BYTE_COUNT);
  const hasTimestampField = hasBit(flags, FLAG_BITS.timestamp);
  const time = hasTimestampField ? reader.readDateTime() : null;
  const pulse = hasBit(flags, FLAG_BITS.pulse) ? Math.round(reader.readSfloat()) : NaN;
  const userNumber = hasBit(flags, FLAG_BITS.userId) ? reader.readUint8() : null;

  const result: MeterRecord['result'] =
    Number.isNaN(systolic) || Number.isNaN(diastolic)
      ? 'failed_measurement'
      : { kind: 'bp', systolic, diastolic, pulse: Number.isNaN(pulse) ? null : pulse };
  return {
    hasTimestampField,
    record: { index: null, rawTime: time, localTime: time, userNumber, result },
  };
}
