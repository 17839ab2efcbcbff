import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Notification } from '../../services/schema.generated';
import { useStoredUserValue } from '../common/useStoredUserValue';
import { latestNotificationsOptions } from './inbox';

/** Several pages of the inbox; only the first page produces notices. */
const MAX_STORED_IDS = 100;

export interface Notice {
  notification: Notification;
  /** The number of notifications that await a notice, this one included. */
  pendingCount: number;
  /** An urgent notice stays until the user closes it. */
  isUrgent: boolean;
  /** Closes an urgent notice alone, so that the next one shows; any other closes all. */
  closeNotice: () => void;
  closeAllNotices: () => void;
}

function isUrgent(notification: Notification): boolean {
  if (notification.type === 'appointment_cancelled') {
    return notification.appointment.status === 'cancelled_doctor';
  }
  return notification.type === 'reading_alert';
}

/** Returns the notice to show. It counts as shown once it is closed, so a restart cannot lose it. */
export function useCurrentNotice(): Notice | undefined {
  const items = useQuery(latestNotificationsOptions).data?.items;
  const [closedIds, storeClosedIds] = useStoredUserValue<string[]>('closed-notice-ids');

  // At the first sign-in on a phone, only the urgent part of the backlog produces notices.
  useEffect(() => {
    if (items && closedIds === null) {
      storeClosedIds(items.filter((item) => !isUrgent(item)).map(({ id }) => id));
    }
  }, [items, closedIds, storeClosedIds]);

  if (!items || !closedIds) {
    return undefined;
  }

  const pendingItems = items.filter(({ id, read_at }) => !read_at && !closedIds.includes(id));
  const urgentItem =
    pendingItems.find(({ type }) => type === 'reading_alert') ?? pendingItems.find(isUrgent);
  const notification = urgentItem ?? pendingItems[0];
  const closeItems = (closedItems: Notification[]) =>
    storeClosedIds([...closedItems.map(({ id }) => id), ...closedIds].slice(0, MAX_STORED_IDS));

  return (
    notification && {
      notification,
      pendingCount: pendingItems.length,
      isUrgent: urgentItem !== undefined,
      closeNotice: () => closeItems(urgentItem ? [urgentItem] : pendingItems),
      closeAllNotices: () => closeItems(pendingItems),
    }
  );
}
