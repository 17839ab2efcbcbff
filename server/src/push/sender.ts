export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export const PUSH_TIMEOUT_MS = 10_000;

export interface PushMessage {
  /** A repeated delivery with the same id replaces the first on the phone. */
  id: string;
  title: string;
  body: string;
  /** The Android notification channel, and the iOS thread. */
  channelId: string;
  /** expo-notifications passes this to the app as `request.content.data`. */
  data: Record<string, string | null>;
  /** How long the gateway stores the message for a phone that is offline. */
  ttlSeconds: number;
}

export type PushResult =
  | { status: 'sent' }
  | { status: 'unregistered' }
  | { status: 'failed'; reason: string; isTransient: boolean };

export interface PushSender {
  /** Rejects when the gateway gives no usable response. */
  sendPush(deviceToken: string, message: PushMessage): Promise<PushResult>;
  close?(): Promise<void>;
}

/** Has an entry for each platform whose gateway is configured. */
export type PushSenders = Partial<Record<(typeof PUSH_PLATFORMS)[number], PushSender>>;

export function createFailureResult(httpStatus: number, reason: string): PushResult {
  return { status: 'failed', reason, isTransient: httpStatus === 429 || httpStatus >= 500 };
}
