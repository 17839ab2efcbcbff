import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/session';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useOpenNotification } from '../../hooks/notifications/inbox';
import type { Notice } from '../../hooks/notifications/notices';
import { navigationRef } from '../../navigation/navigationRef';
import { formatNotification } from '../../utils/format/notifications';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { NotificationSummary } from './NotificationSummary';
import { TopOverlay } from './TopOverlay';

const NOTICE_DURATION_MS = 10_000;

export function NoticeCard({ notice }: { notice: Notice }) {
  const { notification, pendingCount, isUrgent, closeNotice, closeAllNotices } = notice;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { title, message, highlight, actionLabel } = formatNotification(notification, user);
  const openNotification = useOpenNotification();
  const handleTimeout = useEffectEvent(closeNotice);

  useAnnouncement([title, message, highlight].join('\n'));

  useEffect(() => {
    if (isUrgent) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isUrgent]);

  function handleOpen() {
    openNotification(notification);
    closeNotice();
  }

  function handleSeeAll() {
    navigationRef.navigate('Notifications');
    closeAllNotices();
  }

  return (
    <TopOverlay>
      <Card role="alert">
        <NotificationSummary
          notification={notification}
          trailing={<IconButton icon="close" label={t('common.dismiss')} onPress={closeNotice} />}
        />
        <ButtonRow>
          <Button
            label={actionLabel}
            variant={isUrgent ? 'primary' : 'tinted'}
            isCompact
            onPress={handleOpen}
          />
          {pendingCount > 1 && (
            <Button
              label={t('notifications.seeAll', { total: pendingCount })}
              variant="outlined"
              isCompact
              onPress={handleSeeAll}
            />
          )}
        </ButtonRow>
      </Card>
    </TopOverlay>
  );
}
