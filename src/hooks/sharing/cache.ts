import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Notification, PatientOverview } from '../../services/schema.generated';
import { readingKeys } from '../../store/readingCache';
import { appointmentKeys } from '../appointments/queries';
import { latestNotificationsOptions, notificationKeys } from '../notifications/inbox';
import { scheduleKeys } from '../schedule/queries';

export const sharingKeys = {
  outgoing: ['sharing', 'outgoing'],
  invites: ['sharing', 'outgoing', 'invites'],
  grants: ['sharing', 'outgoing', 'grants'],
  patients: ['sharing', 'patients'],
  forPatientSearch: (text: string) => ['sharing', 'patients', text],
  forLatestReadings: (patientId: string) => ['sharing', 'latest-readings', patientId],
};

function filterCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isKept: (item: Item) => boolean,
): void {
  queryClient.setQueriesData<InfiniteData<{ items: Item[] }>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isKept) })),
      },
  );
}

/** Removes a patient's values from every query, then refetches whatever is still in scope. */
export function evictPatientData(queryClient: QueryClient, patientId: string): void {
  const isUnrelated = (item: Notification) => !('patient' in item) || item.patient.id !== patientId;
  queryClient.setQueryData(
    latestNotificationsOptions.queryKey,
    (page) => page && { ...page, items: page.items.filter(isUnrelated) },
  );
  filterCachedPages(queryClient, notificationKeys.inbox, isUnrelated);
  void queryClient.invalidateQueries({ queryKey: notificationKeys.all });

  filterCachedPages<PatientOverview>(
    queryClient,
    sharingKeys.patients,
    ({ id }) => id !== patientId,
  );
  void queryClient.invalidateQueries({ queryKey: sharingKeys.patients });

  for (const queryKey of [
    readingKeys.forLists(patientId),
    readingKeys.forTrends(patientId),
    appointmentKeys.details,
    scheduleKeys.slots,
  ]) {
    void queryClient.resetQueries({ queryKey });
  }
}
