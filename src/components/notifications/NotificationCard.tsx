import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { Notification } from '../../services/schema.generated';
import { Card } from '../common/Card';
import { NotificationSummary } from './NotificationSummary';

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation();
  const isUnread = notification.read_at === null;

  return (
    <Card onPress={onPress} style={isUnread && styles.unread}>
      <NotificationSummary
        notification={notification}
        trailing={
          isUnread && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: {
    paddingLeft: spacing.md,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.primary,
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary },
});
