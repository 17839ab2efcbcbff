import { BluetoothError, type BluetoothConnection } from '../../adapters/bluetooth';
import { UNREADABLE_RECORD, type MeterRecord } from '../DeviceDriver';
import { tryParse } from '../FrameError';
import type { Notification, NotificationQueue } from '../NotificationQueue';
import {
  GLUCOSE_CONTEXT,
  GLUCOSE_MEASUREMENT,
  RECORD_ACCESS_CONTROL_POINT,
} from './characteristics';
import { applyMealCode, parseGlucoseContext, parseGlucoseMeasurement } from './glucose';
import { parseRecordAccessResponse, type RecordAccessResponse } from './recordAccess';

const IDLE_TIMEOUT_MS = 10_000;
const LATE_CONTEXT_TIMEOUT_MS = 500;

/** Runs record access procedures, and joins each measurement with its context frame. */
export class GlucoseTransfer {
  // Android delivers each characteristic on its own thread, so either frame can arrive first.
  private readonly pendingRecords = new Map<number, MeterRecord>();
  private readonly pendingMealCodes = new Map<number, number | null>();

  constructor(
    private readonly connection: BluetoothConnection,
    private readonly notifications: NotificationQueue,
    private readonly onRecord: (record: MeterRecord) => void,
  ) {}

  /** After a failure, a record that still lacks its context is left to the next sync. */
  async runProcedure(request: Uint8Array): Promise<RecordAccessResponse> {
    await this.connection.write(RECORD_ACCESS_CONTROL_POINT, request);
    for (;;) {
      const notification = await this.notifications.takeNext(IDLE_TIMEOUT_MS);
      if (notification === null) {
        throw new BluetoothError('timeout', `No notification within ${IDLE_TIMEOUT_MS} ms`);
      }
      if (notification.characteristic === RECORD_ACCESS_CONTROL_POINT) {
        await this.flushPendingRecords();
        return parseRecordAccessResponse(notification.value);
      }
      this.handleNotification(notification);
    }
  }

  private async flushPendingRecords(): Promise<void> {
    while (this.pendingRecords.size > 0) {
      const notification = await this.notifications.takeNext(LATE_CONTEXT_TIMEOUT_MS);
      if (notification === null) {
        this.pendingRecords.forEach((record) => this.onRecord(record));
        this.pendingRecords.clear();
      } else {
        this.handleNotification(notification);
      }
    }
  }

  private handleNotification({ characteristic, value }: Notification): void {
    if (characteristic === GLUCOSE_MEASUREMENT) {
      this.handleMeasurement(value);
    } else if (characteristic === GLUCOSE_CONTEXT) {
      this.handleContext(value);
    }
  }

  private handleMeasurement(frame: Uint8Array): void {
    const measurement = tryParse(parseGlucoseMeasurement, frame);
    if (measurement?.hasContext) {
      this.pendingRecords.set(measurement.sequenceNumber, measurement.record);
      this.joinFrames(measurement.sequenceNumber);
    } else {
      this.onRecord(measurement?.record ?? UNREADABLE_RECORD);
    }
  }

  private handleContext(frame: Uint8Array): void {
    const context = tryParse(parseGlucoseContext, frame);
    if (context !== null) {
      this.pendingMealCodes.set(context.sequenceNumber, context.mealCode);
      this.joinFrames(context.sequenceNumber);
    }
  }

  private joinFrames(sequenceNumber: number): void {
    const record = this.pendingRecords.get(sequenceNumber);
    const mealCode = this.pendingMealCodes.get(sequenceNumber);
    if (record !== undefined && mealCode !== undefined) {
      this.pendingRecords.delete(sequenceNumber);
      this.pendingMealCodes.delete(sequenceNumber);
      this.onRecord(applyMealCode(record, mealCode));
    }
  }
}
