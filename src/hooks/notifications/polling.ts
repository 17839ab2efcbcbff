import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { readingKeys } from '../../store/readingCache';
import { useInvalidateAppointments } from '../appointments/queries';
import { useChangeEffect } from '../common/useChangeEffect';
import { sharingKeys } from '../sharing/cache';
import { latestNotificationsOptions, notificationKeys } from './inbox';

const POLL_INTERVAL_MS = 15_000;

/** Polls while the app is in the foreground, and refetches the data that a new notification concerns. */
export function useNotificationPolling(): void {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const invalidateAppointments = useInvalidateAppointments();
  const { data: latestPage, refetch } = useQuery({
    ...latestNotificationsOptions,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  useChangeEffect(latestPage, (previous, next) => {
    const knownIds = new Set(previous.items.map(({ id }) => id));
    const newItems = next.items.filter(({ id }) => !knownIds.has(id));
    void queryClient.invalidateQueries({ queryKey: notificationKeys.inbox });
    if (newItems.some((item) => 'appointment' in item)) {
      void invalidateAppointments();
    }
    if (newItems.some((item) => 'grant' in item)) {
      void queryClient.invalidateQueries({ queryKey: sharingKeys.outgoing });
    }
    if (newItems.some((item) => 'patient' in item)) {
      void queryClient.invalidateQueries({ queryKey: sharingKeys.patients });
    }
    for (const { patient } of newItems.filter((item) => 'patient' in item)) {
      void queryClient.invalidateQueries({ queryKey: readingKeys.forPatient(patient.id) });
    }
  });

  useEffect(
    () => notifications.subscribeToDeliveries(() => void refetch()),
    [notifications, refetch],
  );
}
