import {
  BluetoothError,
  type BluetoothConnection,
  type Characteristic,
} from '../adapters/bluetooth';

export interface Notification {
  characteristic: Characteristic;
  value: Uint8Array;
}

/** Bounds every read loop, also for a peripheral that never stops sending. */
const MAX_LIFETIME_MS = 20 * 60_000;

/** Subscribes to characteristics and buffers their values for one consumer. */
export class NotificationQueue {
  private readonly notifications: Notification[] = [];
  private readonly deadlineMs = Date.now() + MAX_LIFETIME_MS;
  private error: BluetoothError | null = null;
  private resumeConsumer: (() => void) | undefined;

  constructor(connection: BluetoothConnection, characteristics: Characteristic[]) {
    for (const characteristic of characteristics) {
      connection.subscribe(
        characteristic,
        (value) => {
          this.notifications.push({ characteristic, value });
          this.resumeConsumer?.();
        },
        (error) => {
          this.error ??= error;
          this.resumeConsumer?.();
        },
      );
    }
  }

  /**
   * Resolves to the next notification, or to null after `timeoutMs`. A connection error is thrown
   * only after the values that arrived before it.
   */
  async takeNext(timeoutMs: number): Promise<Notification | null> {
    if (Date.now() > this.deadlineMs) {
      throw new BluetoothError('timeout', `Transfer exceeded ${MAX_LIFETIME_MS} ms`);
    }
    if (this.notifications.length === 0 && this.error === null) {
      await this.waitForEvent(timeoutMs);
    }
    const notification = this.notifications.shift();
    if (notification === undefined && this.error !== null) {
      throw this.error;
    }
    return notification ?? null;
  }

  private waitForEvent(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      this.resumeConsumer = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
