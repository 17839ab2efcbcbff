import {
  matchQuery,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { readingKindValues, type ReadingKind, type TrendRange } from '../services/schema.generated';
import type { ResponseBody } from '../services/types';
import {
  getUserKey,
  listStoredKeys,
  readVersionedValues,
  removeStoredValues,
  writeVersionedValues,
} from '../utils/storage';
import { applyEntries } from './uploadQueue/applyEntries';
import type { ReadingEntry } from './uploadQueue/types';

const FORMAT_VERSION = 1;
const MAX_STORED_LIST_LENGTH = 50;
const STALE_TIME_MS = 60_000;

type ReadingPages = InfiniteData<ResponseBody<'get', '/patients/{id}/readings'>>;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export const readingKeys = {
  forPatient: (patientId: string) => ['readings', patientId],
  forAccess: (patientId: string) => ['readings', patientId, 'access'],
  forLists: (patientId: string) => ['readings', patientId, 'list'],
  forList: (patientId: string, kind?: ReadingKind) => [
    'readings',
    patientId,
    'list',
    kind ?? 'all',
  ],
  forTrends: (patientId: string) => ['readings', patientId, 'trend'],
  forTrend: (patientId: string, kind: ReadingKind, range: TrendRange) => [
    'readings',
    patientId,
    'trend',
    kind,
    range,
  ],
  forDetail: (patientId: string, readingId: string) => ['readings', patientId, 'detail', readingId],
};

function getKeyPrefix(userId: string): string {
  return getUserKey(userId, 'reading-cache/');
}

/** The server has the same data, so a cache that cannot be read or written only costs a request. */
function ignoreCacheError(): StoredQuery[] {
  return [];
}

export async function restoreReadingCache(queryClient: QueryClient, userId: string) {
  queryClient.setQueryDefaults(readingKeys.forPatient(userId), {
    gcTime: Infinity,
    staleTime: STALE_TIME_MS,
  });
  const storedQueries = await listStoredKeys(getKeyPrefix(userId))
    .then((keys) => readVersionedValues<StoredQuery>(keys, FORMAT_VERSION))
    .catch(ignoreCacheError);
  for (const { queryKey, data, updatedAt } of storedQueries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

export async function removeReadingCache(userId: string) {
  await removeStoredValues(await listStoredKeys(getKeyPrefix(userId)));
}

/** Stores the signed-in user's own lists and trends whenever they change. */
export function persistReadingCache(queryClient: QueryClient, getUserId: () => string | undefined) {
  queryClient.getQueryCache().subscribe((event) => {
    const userId = getUserId();
    const hasChanged =
      event.type === 'updated' && ['success', 'invalidate'].includes(event.action.type);
    if (userId !== undefined && hasChanged) {
      storeQuery(userId, event.query as Query).catch(ignoreCacheError);
    }
  });
}

async function storeQuery(userId: string, query: Query) {
  const { queryKey, state } = query;
  const isList = matchQuery({ queryKey: readingKeys.forLists(userId) }, query);
  const isTrend = matchQuery({ queryKey: readingKeys.forTrends(userId) }, query);
  if (state.data === undefined || !(isList || isTrend)) {
    return;
  }
  const storedQuery: StoredQuery = {
    queryKey,
    data: isList ? truncatePages(state.data as ReadingPages) : state.data,
    updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt,
  };
  const name = queryKey.slice(readingKeys.forPatient(userId).length).join('/');
  await writeVersionedValues([[getKeyPrefix(userId) + name, storedQuery]], FORMAT_VERSION);
}

function truncatePages({ pages, pageParams }: ReadingPages): ReadingPages {
  return {
    pageParams: pageParams.slice(0, 1),
    pages: pages.slice(0, 1).map(({ items, next_cursor }) => ({
      items: items.slice(0, MAX_STORED_LIST_LENGTH),
      // The cursor would skip the removed items. Such a list is stale, and a refetch replaces it.
      next_cursor: items.length > MAX_STORED_LIST_LENGTH ? null : next_cursor,
    })),
  };
}

/** Frees the later pages of each list, which every refetch would otherwise request again. */
export function dropLaterPages(queryClient: QueryClient, patientId: string) {
  const lists = queryClient.getQueriesData<ReadingPages>({
    queryKey: readingKeys.forLists(patientId),
  });
  for (const [queryKey, data] of lists) {
    if (data !== undefined && data.pages.length > 1) {
      queryClient.setQueryData(queryKey, truncatePages(data), { updatedAt: 0 });
    }
  }
}

/** Applies uploaded entries to the cache, so that it is right even if the refetch fails. */
export async function updateReadingCache(
  queryClient: QueryClient,
  userId: string,
  entries: ReadingEntry[],
) {
  const queryKey = readingKeys.forPatient(userId);
  // A response that is under way may predate the upload.
  await queryClient.cancelQueries({ queryKey });
  for (const kind of [undefined, ...readingKindValues]) {
    queryClient.setQueryData<ReadingPages>(
      readingKeys.forList(userId, kind),
      (data) => data && applyToPages(data, entries, kind),
    );
  }
  for (const { operation } of entries) {
    const { reading } = operation;
    queryClient.setQueriesData({ queryKey: readingKeys.forDetail(userId, reading.id) }, reading);
  }
  void queryClient.invalidateQueries({ queryKey });
}

/** Moves every changed reading to the first page. The hooks sort the pages after joining them. */
function applyToPages(
  data: ReadingPages,
  entries: ReadingEntry[],
  kind?: ReadingKind,
): ReadingPages {
  const changedIds = new Set(entries.map(({ operation }) => operation.reading.id));
  const pages = data.pages.map(({ items, next_cursor }, index) => ({
    items:
      index === 0
        ? applyEntries(items, entries, kind)
        : items.filter(({ id }) => !changedIds.has(id)),
    next_cursor,
  }));
  return { ...data, pages };
}
