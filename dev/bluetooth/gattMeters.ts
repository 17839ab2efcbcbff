import { addMinutes } from 'date-fns';
import type { Characteristic } from '../../src/adapters/bluetooth';
import {
  BLOOD_PRESSURE_FEATURE,
  BLOOD_PRESSURE_MEASUREMENT,
  CURRENT_TIME,
  GLUCOSE_CONTEXT,
  GLUCOSE_FEATURE,
  GLUCOSE_MEASUREMENT,
  RECORD_ACCESS_CONTROL_POINT,
  SERIAL_NUMBER,
} from '../../src/bluetooth/gatt/characteristics';
import {
  createPeripheral,
  encodeUint16,
  type MeterEvent,
  type SimulatedMeter,
} from './SimulatedMeter';

const MEAL_CODES = { before_meal: 1, after_meal: 2, fasting: 3 };

interface GlucoseRecord {
  time: Date;
  mgdl: number;
  meal?: keyof typeof MEAL_CODES;
  timeOffsetMinutes?: number;
  isControlSolution?: boolean;
  sensorStatus?: number;
}

interface PressureRecord {
  /** Null omits the timestamp field. */
  time: Date | null;
  systolic: number;
  diastolic: number;
  pulse: number;
  userNumber?: number;
}

interface GattMeterOptions<StoredRecord> {
  name: string;
  serialNumber?: string;
  /** Oldest first. The meter reads the array on each request, so a test can append to it. */
  records: StoredRecord[];
  /** Without it, the meter has no Current Time service. */
  clockOffsetMinutes?: number;
}

/** Simulates the Glucose profile. A record's sequence number is its array index. */
export function createGattGlucometer(options: GattMeterOptions<GlucoseRecord>): SimulatedMeter {
  const createResponse = (...bytes: number[]) => createEvent(RECORD_ACCESS_CONTROL_POINT, bytes);
  return {
    ...createBaseMeter(options, GLUCOSE_FEATURE, [
      GLUCOSE_MEASUREMENT,
      GLUCOSE_CONTEXT,
      RECORD_ACCESS_CONTROL_POINT,
    ]),

    handleWrite([opCode, , , operandLow = 0, operandHigh = 0]) {
      const isCountRequest = opCode === 0x04;
      if (isCountRequest) {
        return [createResponse(0x05, 0x00, ...encodeUint16(options.records.length))];
      }
      const firstSequenceNumber = operandLow | (operandHigh << 8);
      const events = options.records.map(encodeGlucoseRecord).slice(firstSequenceNumber).flat();
      const responseCode = events.length > 0 ? 0x01 : 0x06;
      return [...events, createResponse(0x06, 0x00, 0x01, responseCode)];
    },
  };
}

/** Simulates the Blood Pressure profile: sends every record on subscription, then disconnects. */
export function createGattPressureMonitor(
  options: GattMeterOptions<PressureRecord>,
): SimulatedMeter {
  return {
    ...createBaseMeter(options, BLOOD_PRESSURE_FEATURE, [BLOOD_PRESSURE_MEASUREMENT]),
    handleSubscribe: () => [...options.records.map(encodePressureRecord), 'disconnect'],
  };
}

function createBaseMeter(
  { name, serialNumber = 'SN100001', clockOffsetMinutes }: GattMeterOptions<unknown>,
  feature: Characteristic,
  profileCharacteristics: Characteristic[],
): SimulatedMeter {
  const clockCharacteristics = clockOffsetMinutes === undefined ? [] : [CURRENT_TIME];
  return {
    peripheral: createPeripheral(name, serialNumber, feature),
    characteristics: [SERIAL_NUMBER, feature, ...profileCharacteristics, ...clockCharacteristics],

    handleRead(characteristic) {
      if (characteristic === SERIAL_NUMBER) {
        return Uint8Array.from(serialNumber, (character) => character.charCodeAt(0));
      }
      if (characteristic === CURRENT_TIME) {
        const currentTime = addMinutes(new Date(), clockOffsetMinutes ?? 0);
        return Uint8Array.of(...encodeDateTime(currentTime), 0, 0, 0);
      }
      return Uint8Array.of(0, 0);
    },
  };
}

function encodeGlucoseRecord(record: GlucoseRecord, sequenceNumber: number): MeterEvent[] {
  const { time, mgdl, meal, timeOffsetMinutes = 0, isControlSolution, sensorStatus = 0 } = record;
  const measurement = createEvent(GLUCOSE_MEASUREMENT, [
    // Flags: time offset, concentration in kg/L, sensor status, and context for a meal.
    meal === undefined ? 0x0b : 0x1b,
    ...encodeUint16(sequenceNumber),
    ...encodeDateTime(time),
    ...encodeUint16(timeOffsetMinutes),
    // With the SFLOAT exponent -5, the mantissa is in mg/dL.
    ...encodeUint16(0xb000 | mgdl),
    isControlSolution ? 0x4a : 0x11,
    ...encodeUint16(sensorStatus),
  ]);
  if (meal === undefined) {
    return [measurement];
  }
  const contextBytes = [0x02, ...encodeUint16(sequenceNumber), MEAL_CODES[meal]];
  return [measurement, createEvent(GLUCOSE_CONTEXT, contextBytes)];
}

function encodePressureRecord(record: PressureRecord): MeterEvent {
  const { time, systolic, diastolic, pulse, userNumber = 1 } = record;
  const meanPressure = Math.round((systolic + 2 * diastolic) / 3);
  return createEvent(BLOOD_PRESSURE_MEASUREMENT, [
    // Flags: mmHg, pulse, user id, and the timestamp if there is one.
    time === null ? 0x0c : 0x0e,
    ...[systolic, diastolic, meanPressure].flatMap(encodeUint16),
    ...(time === null ? [] : encodeDateTime(time)),
    ...encodeUint16(pulse),
    userNumber,
  ]);
}

function encodeDateTime(time: Date): number[] {
  return [
    ...encodeUint16(time.getFullYear()),
    time.getMonth() + 1,
    time.getDate(),
    time.getHours(),
    time.getMinutes(),
    time.getSeconds(),
  ];
}

function createEvent(characteristic: Characteristic, bytes: number[]): MeterEvent {
  return { characteristic, value: Uint8Array.from(bytes) };
}
