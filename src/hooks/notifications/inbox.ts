import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { getPayload, openPayloadScreen } from '../../navigation/notificationLinks';
import { fetchNotifications, markNotificationsRead } from '../../services/notifications';
import type { Notification } from '../../services/schema.generated';
import { FIRST_CURSOR, selectItems } from '../common/pagination';

export const notificationKeys = {
  all: ['notifications'],
  latest: ['notifications', 'latest'],
  inbox: ['notifications', 'inbox'],
};

/** The first page has its own query, so that a poll does not refetch every loaded page. */
export const latestNotificationsOptions = queryOptions({
  queryKey: notificationKeys.latest,
  queryFn: ({ signal }) => fetchNotifications(FIRST_CURSOR, signal),
});

export function useUnreadCount(): number {
  return useQuery(latestNotificationsOptions).data?.unread_count ?? 0;
}

export function useInbox() {
  const firstPage = useQueryClient().getQueryData(latestNotificationsOptions.queryKey);
  return useInfiniteQuery({
    queryKey: notificationKeys.inbox,
    queryFn: ({ pageParam, signal }) => fetchNotifications(pageParam, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    // The inbox starts from the last poll, since an older cache could hold withdrawn alerts.
    initialData: firstPage && { pages: [firstPage], pageParams: [FIRST_CURSOR] },
    staleTime: 0,
    gcTime: 0,
  });
}

export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: async () => {
      // Invalidation alone would keep the result of a first fetch that started before the change.
      await queryClient.cancelQueries({ queryKey: notificationKeys.all });
      await queryClient.invalidateQueries({ queryKey: notificationKeys.all });
    },
  });
}

/** Returns a function that opens a notification's screen. Offline, the notification stays unread. */
export function useOpenNotification() {
  const markRead = useMarkNotificationsRead();
  return (notification: Notification) => {
    openPayloadScreen(getPayload(notification));
    if (notification.read_at === null) {
      markRead.mutate([notification.id]);
    }
  };
}
