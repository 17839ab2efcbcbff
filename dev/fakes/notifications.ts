import type { NotificationCenter, NotificationPermission } from '../../src/adapters/notifications';

const PERMISSIONS: NotificationPermission[] = ['granted', 'undetermined', 'denied'];

function ignoreSubscription() {
  return () => {};
}

/**
 * A phone without push or a notification tray. The `notifications` parameter sets the permission:
 * `granted` (the default), `undetermined` or `denied`.
 */
export function createFakeNotificationCenter(parameters: URLSearchParams): NotificationCenter {
  let permission =
    PERMISSIONS.find((value) => value === parameters.get('notifications')) ?? 'granted';

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return Promise.resolve(permission);
    },
    getPushToken: () => Promise.reject(new Error('The browser preview has no push token')),
    subscribeToPushToken: ignoreSubscription,
    subscribeToDeliveries: ignoreSubscription,
    subscribeToTaps: ignoreSubscription,
    replaceReminders: () => Promise.resolve(),
    clearNotifications: () => Promise.resolve(),
  };
}
