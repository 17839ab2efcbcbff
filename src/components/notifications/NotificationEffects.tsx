import { useLocalReminders } from '../../hooks/notifications/localReminders';
import { useCurrentNotice } from '../../hooks/notifications/notices';
import { useNotificationPolling } from '../../hooks/notifications/polling';
import { usePushRegistration } from '../../hooks/notifications/pushRegistration';
import { useNotificationTaps } from '../../hooks/notifications/taps';
import { NoticeCard } from './NoticeCard';
import { PermissionOffer } from './PermissionOffer';

/** Mount it after the navigator, which must be ready for the tap that launched the app. */
export function NotificationEffects() {
  useNotificationPolling();
  usePushRegistration();
  useLocalReminders();
  const { isHandlingTap } = useNotificationTaps();
  const notice = useCurrentNotice();

  // The tapped notification is still unread, and would show again as a notice.
  if (isHandlingTap) {
    return null;
  }
  return notice ? <NoticeCard key={notice.notification.id} notice={notice} /> : <PermissionOffer />;
}
