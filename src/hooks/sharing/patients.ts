import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { getFailureCode } from '../../services/ApiError';
import { fetchLatestReadings } from '../../services/readings';
import type { SharedPatient } from '../../services/schema.generated';
import { fetchSharedPatient, fetchSharedPatients, revokeGrant } from '../../services/sharing';
import { readingKeys } from '../../store/readingCache';
import { showErrorToast, showToast } from '../../utils/toast';
import { useIsCurrentUser } from '../account/session';
import { FIRST_CURSOR, selectItems } from '../common/pagination';
import { useChangeEffect } from '../common/useChangeEffect';
import { evictPatientData, sharingKeys } from './cache';
import { SHARED_DATA_POLL_INTERVAL_MS } from './pollInterval';

const ACCESS_POLL_INTERVAL_MS = 5000;

export function useSharedPatients(searchText = '') {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: sharingKeys.forPatientSearch(searchText),
    queryFn: ({ pageParam, signal }) =>
      fetchSharedPatients({ q: searchText || undefined, cursor: pageParam }, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    // Unlike `subscribed`, this lets an eviction reach the list while another screen covers it.
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      Boolean(state.data?.pages[0]?.total_count) && SHARED_DATA_POLL_INTERVAL_MS,
  });

  useChangeEffect(searchText === '' ? query.data : undefined, (previous, next) => {
    const scopeById = new Map(next.map(({ id, scope }) => [id, scope]));
    for (const patient of previous.filter(({ id, scope }) => scopeById.get(id) !== scope)) {
      evictPatientData(queryClient, patient.id);
    }
  });
  return query;
}

function convertForbiddenToNull(error: unknown): null {
  if (getFailureCode(error) !== 'forbidden') {
    throw error;
  }
  return null;
}

/** Polls the user's access. `data` is null after a revocation, and undefined for the user's own id. */
export function useSharedPatient(patientId: string) {
  return useQuery({
    queryKey: readingKeys.forAccess(patientId),
    queryFn: async ({ client, queryKey, signal }) => {
      const previous = client.getQueryData<SharedPatient | null>(queryKey);
      const patient = await fetchSharedPatient(patientId, signal).catch(convertForbiddenToNull);
      const isNewlyRevoked = patient === null && previous !== null;
      const hasScopeChanged = patient && previous && patient.scope !== previous.scope;
      if (isNewlyRevoked || hasScopeChanged) {
        evictPatientData(client, patientId);
      }
      return patient;
    },
    enabled: !useIsCurrentUser(patientId),
    refetchInterval: ACCESS_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Refetches the patient's lists and trends when a latest reading changes. */
export function useNewReadingPolling(patientId: string): void {
  const queryClient = useQueryClient();
  const { data: latestReadings } = useQuery({
    queryKey: sharingKeys.forLatestReadings(patientId),
    queryFn: ({ signal }) => fetchLatestReadings(patientId, signal),
    refetchInterval: SHARED_DATA_POLL_INTERVAL_MS,
    gcTime: 0,
  });

  useChangeEffect(latestReadings, () => {
    void queryClient.invalidateQueries({ queryKey: readingKeys.forPatient(patientId) });
  });
}

export function useStopFollowing({ id, name, grant_id }: SharedPatient) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeGrant(grant_id),
    onSuccess: () => {
      evictPatientData(queryClient, id);
      showToast({ tone: 'success', title: t('sharing.view.stopped', { name }) });
    },
    onError: showErrorToast,
  });
}
