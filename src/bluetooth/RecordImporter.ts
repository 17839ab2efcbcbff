import type { ReadingInput } from '../services/schema.generated';
import { getUtcOffsetMinutes } from '../utils/localTime';
import { validateValues } from '../utils/readingRules';
import type { MeterRecord } from './DeviceDriver';
import { createReadingId } from './ids';
import { MeterClock } from './MeterClock';
import type { MeterTime } from './meterTime';
import type { Measurement, OffScaleResult, PairedDevice, SkipReason, SyncSummary } from './types';

export interface ImportOptions {
  device: PairedDevice;
  /** The ids of the device's readings, deleted ones included. */
  knownReadingIds: ReadonlySet<string>;
  /** Receives each new reading on arrival. Some monitors send a record only once. */
  onReading?: (reading: ReadingInput) => void;
}

/** Turns the records of one sync into readings and a summary. */
export class RecordImporter {
  private clock = new MeterClock(null);
  private readonly readingsById = new Map<string, ReadingInput>();
  private readonly knownIndexes: (number | null)[] = [];
  private repeatedCount = 0;
  private readonly skipCounts: SyncSummary['skipCounts'] = {};
  private readonly offScaleRecords: SyncSummary['offScaleRecords'] = [];
  private readonly futureRecords: SyncSummary['futureRecords'] = [];
  private newestRecord: { rawTime: MeterTime; index: number | null } | null = null;

  constructor(private readonly options: ImportOptions) {}

  setClock(currentTime: MeterTime | null): void {
    this.clock = new MeterClock(currentTime);
  }

  addRecord(record: MeterRecord): void {
    const { result, userNumber, localTime } = record;
    const ownUserNumber = this.options.device.user_number;
    if (ownUserNumber !== null && userNumber !== null && userNumber !== ownUserNumber) {
      this.countSkip('other_user');
    } else if (result === 'hi' || result === 'lo') {
      this.addOffScaleResult(result, localTime);
    } else if (typeof result === 'string') {
      this.countSkip(result);
    } else if (Object.keys(validateValues(result)).length > 0) {
      this.countSkip('out_of_range');
    } else {
      this.addMeasurement(result, record);
    }
  }

  /** Whether the record at `index` arrived and an earlier sync had imported it. */
  hasKnownRecordAt(index: number): boolean {
    return this.knownIndexes.includes(index);
  }

  /** Returns the `sinceIndex` for the sync after a complete transfer. */
  getLastRecordIndex(): number | null {
    // A full transfer gives an unreadable record another attempt.
    return this.skipCounts.unreadable ? null : (this.newestRecord?.index ?? null);
  }

  listReadings(): ReadingInput[] {
    return [...this.readingsById.values()].sort(
      (first, second) => Date.parse(first.measured_at) - Date.parse(second.measured_at),
    );
  }

  /** `omittedCount` is the number of stored records that `sinceIndex` left out of the transfer. */
  getSummary(omittedCount: number): SyncSummary {
    const knownCount = this.knownIndexes.length;
    // Omitted records include those that an earlier sync skipped, which have no known id.
    const unmatchedIdCount = Math.max(this.options.knownReadingIds.size - knownCount, 0);
    return {
      addedCount: this.readingsById.size,
      alreadyImportedCount:
        knownCount + this.repeatedCount + Math.min(omittedCount, unmatchedIdCount),
      skippedCount: Object.values(this.skipCounts).reduce((sum, count) => sum + count, 0),
      skipCounts: this.skipCounts,
      offScaleRecords: this.offScaleRecords,
      futureRecords: this.futureRecords,
      wrongClock: this.clock.getError(),
    };
  }

  private addOffScaleResult(result: OffScaleResult, localTime: MeterTime | null): void {
    const time = localTime === null ? null : this.clock.resolveTime(localTime);
    if (time?.isFuture) {
      this.addFutureRecord(result, time.measuredAt);
      return;
    }
    this.offScaleRecords.push({ result, measuredAt: time?.measuredAt.toISOString() ?? null });
    this.countSkip(result);
  }

  private addMeasurement(measurement: Measurement, record: MeterRecord): void {
    const { rawTime, localTime, index } = record;
    if (rawTime === null || localTime === null) {
      this.countSkip('missing_time');
      return;
    }
    const id = createReadingId(this.options.device.id, rawTime, measurement);
    if (this.options.knownReadingIds.has(id)) {
      this.knownIndexes.push(index);
    } else if (this.readingsById.has(id)) {
      this.repeatedCount++;
    } else {
      const { measuredAt, isFuture } = this.clock.resolveTime(localTime);
      if (isFuture) {
        this.addFutureRecord(measurement, measuredAt);
        return;
      }
      this.addReading(id, measurement, measuredAt);
    }
    // By time rather than by index, because some meters give the newest record the lowest index.
    if (this.newestRecord === null || rawTime > this.newestRecord.rawTime) {
      this.newestRecord = { rawTime, index };
    }
  }

  private addReading(id: string, measurement: Measurement, measuredAt: Date): void {
    const reading: ReadingInput = {
      ...measurement,
      id,
      measured_at: measuredAt.toISOString(),
      utc_offset_minutes: getUtcOffsetMinutes(measuredAt),
      source: 'device',
      device_id: this.options.device.id,
    };
    this.readingsById.set(id, reading);
    this.options.onReading?.(reading);
  }

  private addFutureRecord(result: Measurement | OffScaleResult, measuredAt: Date): void {
    this.futureRecords.push({ result, measuredAt: measuredAt.toISOString() });
    this.countSkip('future_time');
  }

  private countSkip(reason: SkipReason): void {
    this.skipCounts[reason] = (this.skipCounts[reason] ?? 0) + 1;
  }
}
