import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useCurrentRole } from '../../hooks/account/session';
import {
  useInbox,
  useMarkNotificationsRead,
  useOpenNotification,
  useUnreadCount,
} from '../../hooks/notifications/inbox';
import { useNotificationPermission } from '../../hooks/notifications/permission';
import type { ScreenProps } from '../../navigation/types';
import { showErrorToast } from '../../utils/toast';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const isDoctor = useCurrentRole() === 'doctor';
  const permission = useNotificationPermission();
  const inboxQuery = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();

  const openSettings = () => navigation.navigate('NotificationSettings');

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('notifications.settings.title')}
      onPress={openSettings}
      isInHeader
    />
  );

  return (
    <Screen header={<StackHeader title={t('notifications.title')} action={settingsButton} />}>
      <PagedList
        query={inboxQuery}
        renderItem={(item) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        header={
          <>
            {permission !== undefined && permission !== 'granted' && (
              <Banner
                tone="warning"
                icon="notifications-off-outline"
                title={t('notifications.permission.all.title')}
                onPress={openSettings}
              />
            )}
            {unreadCount > 0 && (
              <Row isSpread canWrap>
                <Text role="heading" variant="item">
                  {t('notifications.unreadCount', { count: unreadCount })}
                </Text>
                <Button
                  label={t('notifications.markAllRead')}
                  icon="checkmark-done"
                  variant="tinted"
                  isCompact
                  isLoading={markRead.isPending}
                  onPress={() => markRead.mutate(undefined, { onError: showErrorToast })}
                />
              </Row>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t(isDoctor ? 'notifications.empty.doctor' : 'notifications.empty.patient')}
          >
            <Button
              label={t('notifications.empty.action')}
              variant="tinted"
              onPress={openSettings}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
