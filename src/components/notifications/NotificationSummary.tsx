import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import type { Notification } from '../../services/schema.generated';
import { formatNotification } from '../../utils/format/notifications';
import { formatAge } from '../../utils/format/readings';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { SummaryRow } from '../common/SummaryRow';
import { Text } from '../common/Text';
import { FLAG_APPEARANCE } from '../readings/readingAppearance';

function getAppearance(notification: Notification): { icon: IconName; tone: Tone } {
  switch (notification.type) {
    case 'appointment_booked':
      return { icon: 'calendar', tone: 'success' };
    case 'appointment_rescheduled':
      return { icon: 'swap-horizontal', tone: 'warning' };
    case 'appointment_cancelled':
      return { icon: 'close-circle', tone: 'danger' };
    case 'appointment_reminder':
      return { icon: 'alarm', tone: 'info' };
    case 'reading_alert':
      return FLAG_APPEARANCE[notification.reading.flag];
    case 'reading_summary':
      return { icon: 'time', tone: 'warning' };
    case 'invite_accepted':
      return { icon: 'people', tone: 'success' };
    default:
      return { icon: 'notifications', tone: 'info' };
  }
}

interface NotificationSummaryProps {
  notification: Notification;
  /** Shows beside the title. */
  trailing: ReactNode;
}

/** The content that an inbox entry and a notice share. */
export function NotificationSummary({ notification, trailing }: NotificationSummaryProps) {
  const now = useNow();
  const user = useCurrentUser();
  const { title, message, highlight, details = [] } = formatNotification(notification, user);
  const { icon, tone } = getAppearance(notification);

  return (
    <>
      <SummaryRow
        leading={<IconTile icon={icon} tone={tone} size={40} />}
        title={title}
        subtitle={formatAge(notification.created_at, now)}
        trailing={trailing}
      />
      <View style={styles.texts}>
        <Text>{message}</Text>
        {highlight !== undefined && <Text variant="item">{highlight}</Text>}
        {details.length > 0 && <Text color="secondaryText">{details.join('\n')}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
