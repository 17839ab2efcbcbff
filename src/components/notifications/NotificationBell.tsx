import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { useUnreadCount } from '../../hooks/notifications/inbox';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const MAX_BADGE_COUNT = 9;

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={t('notifications.bell', { count: unreadCount })}
        onPress={() => navigation.navigate('Notifications')}
        isInHeader
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
