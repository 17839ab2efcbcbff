import type { BluetoothErrorCode } from '../adapters/bluetooth';
import type { DeviceInput, ReadingInput } from '../services/schema.generated';

export type PairedDevice = Required<DeviceInput> & { id: string };

export type MeterAddress = Pick<PairedDevice, 'maker' | 'kind' | 'model' | 'ble_id'>;

export interface DiscoveredMeter extends MeterAddress {
  /** False for the models that need their maker's closed SDK. */
  canSync: boolean;
}

export type Measurement = Pick<
  ReadingInput,
  'kind' | 'glucose_mgdl' | 'meal_context' | 'systolic' | 'diastolic' | 'pulse'
>;

/** A glucose result above or below the meter's range, which it displays as HI or LO. */
export type OffScaleResult = 'hi' | 'lo';

/** Why a record holds no measurement of the user. */
export type RecordFault =
  OffScaleResult | 'control_solution' | 'other_analyte' | 'failed_measurement' | 'unreadable';

export type SkipReason =
  RecordFault | 'out_of_range' | 'other_user' | 'missing_time' | 'future_time';

export interface SyncProgress {
  receivedCount: number;
  /** Null when the number of records to transfer is unknown. */
  totalCount: number | null;
}

export interface SyncSummary {
  addedCount: number;
  alreadyImportedCount: number;
  skippedCount: number;
  skipCounts: Partial<Record<SkipReason, number>>;
  /** `measuredAt` is an ISO 8601 instant, here and in `futureRecords`. */
  offScaleRecords: { result: OffScaleResult; measuredAt: string | null }[];
  futureRecords: { result: Measurement | OffScaleResult; measuredAt: string }[];
  /** `offsetMinutes` is positive for a fast clock, and null if only the records reveal the error. */
  wrongClock: { offsetMinutes: number | null } | null;
}

export interface SyncResult {
  /** The device with its current `ble_id`, `last_sync_at` and `last_record_index`. */
  device: PairedDevice;
  /** The new readings, oldest first. */
  readings: ReadingInput[];
  summary: SyncSummary;
  /** Null after a complete transfer. Otherwise `readings` holds those that arrived before it. */
  errorCode: BluetoothErrorCode | null;
}
