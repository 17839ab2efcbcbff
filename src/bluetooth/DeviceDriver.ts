import type { BluetoothError, Unsubscribe } from '../adapters/bluetooth';
import type { MeterTime } from './meterTime';
import type { DiscoveredMeter, Measurement, MeterAddress, RecordFault } from './types';

/** One entry of a meter's memory, decoded but not yet checked against the reading limits. */
export interface MeterRecord {
  /** Identifies the record across syncs, as a value for `sinceIndex`. */
  index: number | null;
  /** The stored timestamp, which is part of the reading's id. */
  rawTime: MeterTime | null;
  /** The timestamp that the meter displays. */
  localTime: MeterTime | null;
  userNumber: number | null;
  result: Measurement | RecordFault;
}

export const UNREADABLE_RECORD: MeterRecord = {
  index: null,
  rawTime: null,
  localTime: null,
  userNumber: null,
  result: 'unreadable',
};

export interface FetchOptions {
  /** Receives the number of stored records, where the protocol has one. */
  onStoredCount: (storedCount: number) => void;
  onRecord: (record: MeterRecord) => void;
  /** Extends the timeout for the first record of a monitor that connects while it measures. */
  waitForMeasurement?: boolean;
}

export interface DeviceSession {
  /** Whether records can carry the number of one of several users. */
  readonly supportsUserNumber: boolean;
  readSerialNumber(): Promise<string | null>;
  readClock(): Promise<MeterTime | null>;
  /**
   * Reports the record at `sinceIndex` and all newer ones, or every record for null. A driver
   * ignores `sinceIndex` where the model cannot filter reliably.
   */
  fetchRecords(sinceIndex: number | null, options: FetchOptions): Promise<void>;
  disconnect(): Promise<void>;
}

export interface DeviceDriver {
  scan(
    onMeter: (meter: DiscoveredMeter) => void,
    onError: (error: BluetoothError) => void,
  ): Unsubscribe;
  connect(meter: MeterAddress, signal?: AbortSignal): Promise<DeviceSession>;
}
