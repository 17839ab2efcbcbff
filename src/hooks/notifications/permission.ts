import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../../adapters/notifications';
import { useAdapters } from '../../contexts/AdaptersContext';
import { showErrorToast } from '../../utils/toast';

const PERMISSION_KEY = ['notification-permission'];

/** Undefined while loading. Follows a change in the system settings on return to the foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.getPermission,
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useRequestNotificationPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: notifications.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
    onError: showErrorToast,
  });
}
