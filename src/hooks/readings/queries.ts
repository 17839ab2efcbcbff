import { useFocusEffect } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { getFailureCode } from '../../services/ApiError';
import { fetchReading, fetchReadings, fetchTrend } from '../../services/readings';
import type { Reading, ReadingKind, TrendRange } from '../../services/schema.generated';
import { dropLaterPages, readingKeys } from '../../store/readingCache';
import { applyEntries, isDeletion } from '../../store/uploadQueue/applyEntries';
import { uploadQueue } from '../../store/uploadQueue/thunks';
import { useIsCurrentUser } from '../account/session';
import { FIRST_CURSOR, selectItems } from '../common/pagination';
import { useAppDispatch } from '../common/store';
import { useQueueEntries } from './uploadQueue';

export const DEFAULT_TREND_RANGE = '7d';

/** Another patient's data leaves memory with its screen, and a 403 checks the access at once. */
function useAccessPolicy(patientId: string) {
  const queryClient = useQueryClient();

  function handleError(error: unknown): never {
    if (getFailureCode(error) === 'forbidden') {
      void queryClient.invalidateQueries({ queryKey: readingKeys.forAccess(patientId) });
    }
    throw error;
  }

  return {
    cacheOptions: useIsCurrentUser(patientId) ? {} : { gcTime: 0, staleTime: 0 },
    handleError,
  };
}

/** `readings` holds the loaded pages with the upload queue applied, newest first. */
export function useReadings(patientId: string, kind?: ReadingKind) {
  const { cacheOptions, handleError } = useAccessPolicy(patientId);
  const entries = useQueueEntries(patientId);
  const query = useInfiniteQuery({
    queryKey: readingKeys.forList(patientId, kind),
    queryFn: ({ pageParam, signal }) =>
      fetchReadings(patientId, { kind, cursor: pageParam }, signal).catch(handleError),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    ...cacheOptions,
  });
  const readings = useMemo(
    () => applyEntries(query.data ?? [], entries.values(), kind),
    [query.data, entries, kind],
  );
  return { query, readings };
}

/** Like `useReadings`, for a screen that loads further pages. They are freed when it closes. */
export function useReadingHistory(patientId: string, kind?: ReadingKind) {
  const queryClient = useQueryClient();
  useEffect(() => () => dropLaterPages(queryClient, patientId), [queryClient, patientId]);
  return useReadings(patientId, kind);
}

/** Reads from a list, so that the previous reading takes over after an offline deletion. */
export function useLatestReading(patientId: string, kind: ReadingKind) {
  const { query, readings } = useReadings(patientId, kind);
  const entries = useQueueEntries(patientId);
  return { query, reading: readings.find(({ id }) => entries.get(id)?.rejection === undefined) };
}

export function useReading(patientId: string, readingId: string) {
  const queryClient = useQueryClient();
  const { handleError } = useAccessPolicy(patientId);
  const entry = useQueueEntries(patientId).get(readingId);
  const query = useQuery({
    queryKey: readingKeys.forDetail(patientId, readingId),
    queryFn: ({ signal }) => fetchReading(patientId, readingId, signal).catch(handleError),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<{ items: Reading[] }>>({
          queryKey: readingKeys.forLists(patientId),
        })
        .flatMap(([, data]) => (data === undefined ? [] : selectItems(data)))
        .find(({ id }) => id === readingId),
    enabled: entry === undefined,
    staleTime: 0,
    gcTime: 0,
  });

  if (entry !== undefined) {
    return { query, reading: entry.operation.reading, isDeleted: isDeletion(entry) };
  }
  return { query, reading: query.data, isDeleted: getFailureCode(query.error) === 'not_found' };
}

export function useTrend(patientId: string, kind: ReadingKind, range: TrendRange) {
  const { cacheOptions, handleError } = useAccessPolicy(patientId);
  return useQuery({
    queryKey: readingKeys.forTrend(patientId, kind, range),
    queryFn: ({ signal }) => fetchTrend(patientId, { kind, range }, signal).catch(handleError),
    ...cacheOptions,
  });
}

/** Requests the latest values and the charts before their components mount, and for offline use. */
export function useOverviewPreload(patientId: string): void {
  useReadings(patientId, 'glucose');
  useReadings(patientId, 'bp');
  useTrend(patientId, 'glucose', DEFAULT_TREND_RANGE);
  useTrend(patientId, 'bp', DEFAULT_TREND_RANGE);
}

/** Refetches stale data when the screen gains focus, and returns the handler for pull to refresh. */
export function useReadingsRefresh(patientId: string): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      const queryKey = readingKeys.forPatient(patientId);
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, patientId]),
  );

  return () =>
    Promise.allSettled([
      dispatch(uploadQueue()),
      queryClient.invalidateQueries({ queryKey: readingKeys.forPatient(patientId) }),
    ]);
}
