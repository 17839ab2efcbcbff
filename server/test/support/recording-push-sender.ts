import type { PushMessage, PushResult, PushSender } from '../../src/push/sender.js';

export class RecordingPushSender implements PushSender {
  attempts: (PushMessage & { deviceToken: string })[] = [];
  /** Results of the next attempts. Once it is empty, every attempt succeeds. */
  queuedResults: PushResult[] = [];

  async sendPush(deviceToken: string, message: PushMessage): Promise<PushResult> {
    this.attempts.push({ ...message, deviceToken });
    return this.queuedResults.shift() ?? { status: 'sent' };
  }

  resetState() {
    this.attempts = [];
    this.queuedResults = [];
  }
}
