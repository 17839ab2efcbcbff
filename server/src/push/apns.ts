import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { getUnixTime } from 'date-fns';
import {
  createFailureResult,
  PUSH_TIMEOUT_MS,
  type PushResult,
  type PushSender,
} from './sender.js';

const UNREGISTERED_REASONS = new Set([
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
]);

function convertFailure({ status, response, error }: ResponseFailure): PushResult {
  if (status === undefined || response === undefined) {
    throw new Error('The APNs request failed', { cause: error });
  }
  return UNREGISTERED_REASONS.has(response.reason)
    ? { status: 'unregistered' }
    : createFailureResult(status, response.reason);
}

export function createApnsSender(bundleId: string, options: ProviderOptions): PushSender {
  const provider = new apn.Provider({
    ...options,
    requestTimeout: PUSH_TIMEOUT_MS,
    // The library retries without a delay. The job queue retries with backoff instead.
    connectionRetryLimit: 0,
  });

  return {
    async sendPush(deviceToken, message) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: message.id,
        threadId: message.channelId,
        expiry: getUnixTime(new Date()) + message.ttlSeconds,
        alert: { title: message.title, body: message.body },
        sound: 'default',
        // expo-notifications reads the data of a remote notification from the `body` key.
        payload: { body: message.data },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      return failure === undefined ? { status: 'sent' } : convertFailure(failure);
    },
    close: () => provider.shutdown(),
  };
}
