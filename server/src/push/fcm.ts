import { JWT } from 'google-auth-library';
import { z } from 'zod';
import {
  createFailureResult,
  PUSH_TIMEOUT_MS,
  type PushMessage,
  type PushResult,
  type PushSender,
} from './sender.js';

const UNREGISTERED_REASONS = new Set(['UNREGISTERED', 'SENDER_ID_MISMATCH']);

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

/** expo-notifications displays a data message with these keys, and parses `body` as its data. */
function buildFcmMessage(deviceToken: string, message: PushMessage) {
  return {
    token: deviceToken,
    android: { priority: 'HIGH', ttl: `${message.ttlSeconds}s` },
    data: {
      title: message.title,
      message: message.body,
      body: JSON.stringify(message.data),
      channelId: message.channelId,
      tag: message.id,
    },
  };
}

function convertFailure(httpStatus: number, body: unknown): PushResult {
  const details = errorBodySchema.safeParse(body).data?.error.details;
  const reason = details?.find((detail) => detail.errorCode)?.errorCode ?? `HTTP ${httpStatus}`;
  return UNREGISTERED_REASONS.has(reason)
    ? { status: 'unregistered' }
    : createFailureResult(httpStatus, reason);
}

export function createFcmSender(
  account: ServiceAccount,
  fetchImplementation: typeof fetch,
): PushSender {
  const client = new JWT({
    email: account.clientEmail,
    key: account.privateKey,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { fetchImplementation, timeout: PUSH_TIMEOUT_MS },
  });

  return {
    async sendPush(deviceToken, message) {
      const response = await client.request<unknown>({
        method: 'POST',
        url: `https://fcm.googleapis.com/v1/projects/${account.projectId}/messages:send`,
        data: { message: buildFcmMessage(deviceToken, message) },
        validateStatus: () => true,
      });
      return response.ok ? { status: 'sent' } : convertFailure(response.status, response.data);
    },
  };
}
