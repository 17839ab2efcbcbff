import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { savePushToken } from '../../services/notifications';
import type { PushTokenInput } from '../../services/schema.generated';
import { useAccountRefresh } from '../account/profile';
import { useNotificationPermission } from './permission';

const PUSH_TOKEN_KEY = ['push-token'];

/**
 * Sends the phone's push token to the server, and again when it changes. Both steps are queries,
 * so a failed one repeats on reconnection and on return to the foreground.
 */
export function usePushRegistration(): void {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const accountQuery = useAccountRefresh();

  const { data: pushToken } = useQuery({
    queryKey: PUSH_TOKEN_KEY,
    queryFn: notifications.getPushToken,
    enabled: useNotificationPermission() === 'granted',
    staleTime: Infinity,
  });

  useEffect(
    () =>
      notifications.subscribeToPushToken((token) => {
        queryClient.setQueryData(PUSH_TOKEN_KEY, token);
      }),
    [notifications, queryClient],
  );

  async function registerToken(token: PushTokenInput) {
    await savePushToken(token);
    // Loads the new `push_enabled`, and cancels a refresh that would restore the old value.
    await accountQuery.refetch();
    return token;
  }

  useQuery({
    queryKey: ['push-registration', pushToken],
    queryFn: pushToken && accountQuery.data ? () => registerToken(pushToken) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
