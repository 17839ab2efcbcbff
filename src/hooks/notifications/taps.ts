import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationPayload } from '../../adapters/notifications';
import { useAdapters } from '../../contexts/AdaptersContext';
import { openPayloadScreen } from '../../navigation/notificationLinks';
import { fetchNotifications } from '../../services/notifications';
import { useMarkNotificationsRead } from './inbox';

async function findNotificationIds(payload: NotificationPayload): Promise<string[]> {
  if (payload.notification_id !== undefined) {
    return [payload.notification_id];
  }
  // A local reminder is scheduled before its inbox entry exists.
  const { items } = await fetchNotifications();
  return items
    .filter((item) => item.type === 'appointment_reminder')
    .filter(({ appointment }) => appointment.id === payload.appointment_id)
    .map(({ id }) => id);
}

/** Opens the screen of a tapped system notification, and marks its inbox entry as read. */
export function useNotificationTaps() {
  const { notifications } = useAdapters();
  const markRead = useMarkNotificationsRead();
  const { mutate: markPayloadRead, isPending } = useMutation({
    mutationFn: async (payload: NotificationPayload) =>
      markRead.mutateAsync(await findNotificationIds(payload)),
  });

  useEffect(
    () =>
      notifications.subscribeToTaps((payload) => {
        openPayloadScreen(payload);
        markPayloadRead(payload);
      }),
    [notifications, markPayloadRead],
  );

  return { isHandlingTap: isPending };
}
