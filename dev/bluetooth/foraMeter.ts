import { addMinutes } from 'date-fns';
import { FORA_CHARACTERISTIC } from '../../src/bluetooth/fora/ForaSession';
import { parseHex } from './hex';
import { createPeripheral, encodeUint16, type SimulatedMeter } from './SimulatedMeter';

const GLUCOSE_TAGS = {
  none: 0x00,
  before_meal: 0x40,
  after_meal: 0x80,
  control_solution: 0xc0,
  ketone: 0x1c,
};
const READ_RECORD_VALUE = 0x26;

/** The data bytes of a record's two response frames. */
interface ForaRecord {
  time: number[];
  value: number[];
}

interface ForaMeterOptions {
  name: string;
  /** 16 hexadecimal digits. */
  serialNumber?: string;
  /** Oldest first. The meter reads the array on each request, so a test can append to it. */
  records: ForaRecord[];
  clockOffsetMinutes?: number;
  /** Corrupts the checksum of this position's value frame, once. Position 0 is the newest. */
  badChecksumPosition?: number;
  /** Drops the link instead of sending this position's value frame, once. */
  disconnectPosition?: number;
}

export function createForaGlucoseRecord(
  time: Date,
  mgdl: number,
  tag: keyof typeof GLUCOSE_TAGS = 'none',
): ForaRecord {
  return { time: encodeTime(time), value: [...encodeUint16(mgdl), 0, GLUCOSE_TAGS[tag]] };
}

export function createForaPressureRecord(
  time: Date,
  systolic: number,
  diastolic: number,
  pulse: number,
): ForaRecord {
  const meanPressure = Math.round((systolic + 2 * diastolic) / 3);
  return { time: encodeTime(time, 0x80), value: [systolic, meanPressure, diastolic, pulse] };
}

/** Simulates ForaCare's 8-byte frame protocol, independently of the driver's encoder. */
export function createForaMeter(options: ForaMeterOptions): SimulatedMeter {
  const { name, serialNumber = '4272000000000001', records, clockOffsetMinutes = 0 } = options;
  let { badChecksumPosition, disconnectPosition } = options;
  const serialBytes = [...parseHex(serialNumber)].reverse();

  function getResponseData(command: number, position: number): number[] | undefined {
    const record = records[records.length - 1 - position];
    const dataByCommand: Record<number, number[] | undefined> = {
      0x23: encodeTime(addMinutes(new Date(), clockOffsetMinutes)),
      0x25: record?.time,
      [READ_RECORD_VALUE]: record?.value,
      0x27: serialBytes.slice(0, 4),
      0x28: serialBytes.slice(4),
      0x2b: records.length === 0 ? [0, 0, 0xff, 0xff] : [...encodeUint16(records.length), 0, 0],
    };
    return dataByCommand[command];
  }

  return {
    peripheral: createPeripheral(name, serialNumber, FORA_CHARACTERISTIC),
    characteristics: [FORA_CHARACTERISTIC],

    handleWrite([, command = 0, positionLow = 0, positionHigh = 0]) {
      const position = positionLow | (positionHigh << 8);
      const data = getResponseData(command, position);
      if (data === undefined) {
        return [];
      }
      if (command === READ_RECORD_VALUE && position === disconnectPosition) {
        disconnectPosition = undefined;
        return ['disconnect'];
      }
      const body = [0x51, command, ...data, 0xa5];
      let checksum = body.reduce((sum, byte) => sum + byte);
      if (command === READ_RECORD_VALUE && position === badChecksumPosition) {
        badChecksumPosition = undefined;
        checksum++;
      }
      return [{ characteristic: FORA_CHARACTERISTIC, value: Uint8Array.of(...body, checksum) }];
    },
  };
}

function encodeTime(time: Date, minuteFlags = 0): number[] {
  const date = ((time.getFullYear() - 2000) << 9) | ((time.getMonth() + 1) << 5) | time.getDate();
  return [...encodeUint16(date), time.getMinutes() | minuteFlags, time.getHours()];
}
