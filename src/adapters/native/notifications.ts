import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushTokenInput } from '../../services/schema.generated';
import type {
  LocalReminder,
  NotificationCenter,
  NotificationPayload,
  NotificationPermission,
} from '../notifications';

// The app shows its own notice. The silent list entry covers a reminder that fires while offline.
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** The server's push messages name these channel ids. */
async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('appointments', {
    name: t('notifications.channels.appointments'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('alerts', {
    name: t('notifications.channels.alerts'),
    importance: Notifications.AndroidImportance.MAX,
  });
  await Notifications.setNotificationChannelAsync('sharing', {
    name: t('notifications.channels.sharing'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  // Android 13 reports the status `denied` before the first prompt, and also when the runtime
  // permission is `granted` but the app's notifications are disabled.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function convertPushToken({ type, data }: Notifications.DevicePushToken): PushTokenInput {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

function getPayload({ notification }: Notifications.NotificationResponse): NotificationPayload {
  const entries = Object.entries(notification.request.content.data ?? {});
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}

function subscribeToTaps(listener: (payload: NotificationPayload) => void) {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (response !== null) {
      // The library would return the same response to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(getPayload(response));
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function writeSchedule(reminders: LocalReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, date, payload } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: payload, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: 'appointments',
      },
    });
  }
}

export function createNativeNotificationCenter(): NotificationCenter {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  if (Platform.OS === 'android') {
    void createAndroidChannels();
  }

  let lastWrite = Promise.resolve();

  // Writes run in sequence, so that an earlier one cannot add a reminder that a later one removed.
  function replaceReminders(reminders: LocalReminder[]): Promise<void> {
    const startWrite = () => writeSchedule(reminders);
    lastWrite = lastWrite.then(startWrite, startWrite);
    return lastWrite;
  }

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
    getPushToken: () => Notifications.getDevicePushTokenAsync().then(convertPushToken),
    subscribeToTaps,
    replaceReminders,

    subscribeToPushToken(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(convertPushToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    async clearNotifications() {
      Notifications.clearLastNotificationResponse();
      await Promise.all([replaceReminders([]), Notifications.dismissAllNotificationsAsync()]);
    },
  };
}
