import { parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { MAX_CLOCK_SKEW_MS } from '../utils/readingRules';
import type { MeterTime } from './meterTime';
import type { SyncSummary } from './types';

const CORRECTION_WINDOW_MS = millisecondsInHour;
const MAX_LEAD_MS = millisecondsInDay;

/** Converts the timestamps of one sync to instants, so that a wrong clock hides no current value. */
export class MeterClock {
  private readonly syncTimeMs = Date.now();
  /** The meter's time minus the phone's, or null if the meter has no readable clock. */
  private readonly offsetMs: number | null;
  private maxLeadMs = 0;

  constructor(currentTime: MeterTime | null) {
    this.offsetMs = currentTime === null ? null : parseISO(currentTime).getTime() - this.syncTimeMs;
  }

  /** `isFuture` marks a record that is dated a day or more ahead and cannot be corrected. */
  resolveTime(localTime: MeterTime): { measuredAt: Date; isFuture: boolean } {
    const recordedAt = parseISO(localTime);
    const leadMs = recordedAt.getTime() - Date.now();
    this.maxLeadMs = Math.max(this.maxLeadMs, leadMs);

    const correctedAt = this.correctRecentTime(recordedAt);
    if (correctedAt !== null) {
      return { measuredAt: correctedAt, isFuture: false };
    }
    if (leadMs > 0 && leadMs < MAX_LEAD_MS) {
      // One millisecond per minute of lead keeps such records distinct and in their order.
      const tieBreakerMs = Math.floor(
        (recordedAt.getTime() - this.syncTimeMs) / millisecondsInMinute,
      );
      return { measuredAt: new Date(this.syncTimeMs + tieBreakerMs), isFuture: false };
    }
    return { measuredAt: recordedAt, isFuture: leadMs > 0 };
  }

  /** Returns the clock's error if it exceeds `MAX_CLOCK_SKEW_MS`, or null. */
  getError(): SyncSummary['wrongClock'] {
    if (this.offsetMs === null) {
      return this.maxLeadMs > MAX_CLOCK_SKEW_MS ? { offsetMinutes: null } : null;
    }
    return Math.abs(this.offsetMs) > MAX_CLOCK_SKEW_MS
      ? { offsetMinutes: Math.round(this.offsetMs / millisecondsInMinute) }
      : null;
  }

  /** Older records are not corrected, because the clock may have been right when they were made. */
  private correctRecentTime(recordedAt: Date): Date | null {
    if (this.offsetMs === null || this.getError() === null) {
      return null;
    }
    const correctedMs = recordedAt.getTime() - this.offsetMs;
    const isRecent =
      correctedMs >= this.syncTimeMs - CORRECTION_WINDOW_MS &&
      correctedMs <= Date.now() + MAX_CLOCK_SKEW_MS;
    return isRecent ? new Date(Math.min(correctedMs, Date.now())) : null;
  }
}
