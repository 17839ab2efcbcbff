import type { PushTokenInput } from '../services/schema.generated';

/** While `undetermined`, the app can prompt. Only the system settings can change `denied`. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** The data of a push message or a local reminder. */
export type NotificationPayload = Partial<Record<string, string>>;

export interface LocalReminder {
  title: string;
  body: string;
  date: Date;
  payload: NotificationPayload;
}

type Unsubscribe = () => void;

export interface NotificationCenter {
  /** Never prompts the user. */
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Rejects when the build has no push configuration or the gateway is unreachable. */
  getPushToken: () => Promise<PushTokenInput>;
  subscribeToPushToken: (listener: (pushToken: PushTokenInput) => void) => Unsubscribe;
  /** Reports notifications that arrive in the foreground. The system shows no banner for them. */
  subscribeToDeliveries: (listener: () => void) => Unsubscribe;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps: (listener: (payload: NotificationPayload) => void) => Unsubscribe;
  replaceReminders: (reminders: LocalReminder[]) => Promise<void>;
  /** Removes all scheduled and delivered notifications. */
  clearNotifications: () => Promise<void>;
}
