import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/notifications/permission';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { SummaryRow } from '../common/SummaryRow';
import { Text } from '../common/Text';

interface NotificationPermissionCardProps {
  /** Selects the explanation. */
  purpose: 'reminders' | 'bookings' | 'alerts' | 'all';
  onDismiss?: () => void;
}

/** Offers the system prompt, or the system settings after a denial. Empty once permission is granted. */
export function NotificationPermissionCard({
  purpose,
  onDismiss,
}: NotificationPermissionCardProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const isDenied = permission === 'denied';

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Card aria-live="polite">
      <SummaryRow
        leading={
          <IconTile
            icon={isDenied ? 'notifications-off' : 'notifications'}
            tone={isDenied ? 'warning' : 'info'}
            size={40}
          />
        }
        title={t(`notifications.permission.${purpose}.title`)}
        trailing={
          onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
        }
      />
      <Text>{t(`notifications.permission.${purpose}.message`)}</Text>
      {isDenied ? (
        <Button
          label={t('common.openSettings')}
          variant="tinted"
          isCompact
          onPress={openSystemSettings}
        />
      ) : (
        <Button
          label={t('notifications.permission.allow')}
          isCompact
          isLoading={requestPermission.isPending}
          onPress={() => requestPermission.mutate(undefined, { onSuccess: onDismiss })}
        />
      )}
    </Card>
  );
}
