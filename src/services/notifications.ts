import { sendRequest } from './apiClient';
import type { PushTokenInput } from './schema.generated';

export function fetchNotifications(cursor?: string, signal?: AbortSignal) {
  return sendRequest('get', '/notifications', { query: { cursor }, signal });
}

/** Marks all notifications when `ids` is undefined. */
export function markNotificationsRead(ids: string[] | undefined) {
  return sendRequest('post', '/notifications/read', { body: { ids } });
}

export function savePushToken(pushToken: PushTokenInput) {
  return sendRequest('put', '/me/push-token', { body: pushToken });
}
