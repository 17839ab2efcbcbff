import type { Reading } from '../../services/schema.generated';

const FLUSH_DELAY_MS = 1000;

/** Stores readings during a transfer, in groups, because each write lists all stored keys. */
export class ReadingBuffer {
  private readonly readings: Reading[] = [];
  private timeoutId?: ReturnType<typeof setTimeout>;
  private lastWrite = Promise.resolve();

  constructor(private readonly writeReadings: (readings: Reading[]) => Promise<void>) {}

  addReading(reading: Reading): void {
    this.readings.push(reading);
    // The readings of a failed write stay buffered, and the final flush reports a lasting failure.
    this.timeoutId ??= setTimeout(() => void this.flush().catch(() => undefined), FLUSH_DELAY_MS);
  }

  /** Resolves once every added reading is stored. */
  flush(): Promise<void> {
    clearTimeout(this.timeoutId);
    this.timeoutId = undefined;
    this.lastWrite = Promise.allSettled([this.lastWrite]).then(() => this.writeBuffer());
    return this.lastWrite;
  }

  private async writeBuffer(): Promise<void> {
    const readings = [...this.readings];
    if (readings.length > 0) {
      await this.writeReadings(readings);
      this.readings.splice(0, readings.length);
    }
  }
}
