import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { NotificationPermissionCard } from '../../components/notifications/NotificationPermissionCard';
import { SettingSwitch } from '../../components/notifications/SettingSwitch';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCurrentRole, useCurrentUser } from '../../hooks/account/session';
import { useNotificationPermission } from '../../hooks/notifications/permission';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const permission = useNotificationPermission();
  const user = useCurrentUser();
  const role = useCurrentRole();

  return (
    <Screen header={<StackHeader title={t('notifications.settings.title')} />}>
      <ScrollContent>
        <NotificationPermissionCard purpose="all" />
        {permission === 'granted' && (
          <Banner
            tone={user.push_enabled ? 'success' : 'info'}
            icon={user.push_enabled ? 'checkmark-circle' : 'information-circle'}
            title={t('notifications.permission.granted')}
            message={
              user.push_enabled ? undefined : t(`notifications.permission.withoutPush.${role}`)
            }
          />
        )}
        <ListGroup title={t('notifications.settings.appointments')}>
          {role === 'doctor' ? (
            <SettingSwitch setting="notify_bookings" icon="calendar-outline" />
          ) : (
            <SettingSwitch setting="notify_appointment_reminders" icon="alarm-outline" />
          )}
          <ListRow
            icon="close-circle-outline"
            title={t('notifications.settings.cancellations')}
            subtitle={t(`notifications.settings.cancellationsHint.${role}`)}
          />
        </ListGroup>
        {role === 'patient' && (
          <ListGroup title={t('notifications.settings.family')}>
            <SettingSwitch setting="notify_low_readings" icon="arrow-down" />
            <SettingSwitch setting="notify_very_high_readings" icon="warning-outline" />
          </ListGroup>
        )}
        {permission === 'granted' && (
          <ListGroup title={t('notifications.settings.phone')}>
            <ListRow
              icon="volume-medium-outline"
              title={t('notifications.settings.system')}
              subtitle={t('notifications.settings.systemHint')}
              onPress={openSystemSettings}
            />
          </ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
