import { milliseconds, type Duration } from 'date-fns';
import type { Clock } from '../../src/dependencies.js';

/** Follows the system time until `setTime` freezes it. */
export class TestClock implements Clock {
  private frozenTime?: Date;

  getCurrentTime() {
    return this.frozenTime ?? new Date();
  }

  setTime(time: Date | string | number) {
    this.frozenTime = new Date(time);
  }

  advanceTime(duration: Duration) {
    this.setTime(this.getCurrentTime().getTime() + milliseconds(duration));
  }

  resetTime() {
    this.frozenTime = undefined;
  }
}
