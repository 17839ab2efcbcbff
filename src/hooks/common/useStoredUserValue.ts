import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getUserKey, readStoredValue, writeStoredValue } from '../../utils/storage';
import { showErrorToast } from '../../utils/toast';
import { useCurrentUser } from '../account/session';

/** A value that the phone keeps for the signed-in user: undefined while loading, null when unset. */
export function useStoredUserValue<Value>(name: string) {
  const queryClient = useQueryClient();
  const storageKey = getUserKey(useCurrentUser().id, name);
  const query = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await readStoredValue<Value>(storageKey)) ?? null,
    staleTime: Infinity,
  });

  const storeValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData([storageKey], value);
      writeStoredValue(storageKey, value).catch(showErrorToast);
    },
    [queryClient, storageKey],
  );

  return [query.data, storeValue] as const;
}
