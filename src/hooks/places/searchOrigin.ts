import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { LocationProvider } from '../../adapters/location';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { Place } from '../../utils/place';
import {
  getUserKey,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from '../../utils/storage';
import { showErrorToast } from '../../utils/toast';
import { useCurrentUser } from '../account/session';

const QUERY_KEY = ['search-origin'];
const POSITION_STALE_TIME_MS = 5 * 60_000;

async function loadOrigin(storageKey: string, location: LocationProvider): Promise<Place | null> {
  const town = await readStoredValue<Place>(storageKey);
  if (town !== undefined) {
    return town;
  }
  if (!(await location.hasPermission())) {
    return null;
  }
  const result = await location.getCurrentPosition();
  return 'position' in result ? result.position : null;
}

/** The town that the user last chose, or else the phone's position where that needs no prompt. */
export function useSearchOrigin() {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const storageKey = getUserKey(useCurrentUser().id, 'search-town');
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadOrigin(storageKey, location),
    staleTime: POSITION_STALE_TIME_MS,
  });

  function setOrigin(place: Place) {
    void queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, place);
    // The phone's position is never stored.
    const write =
      'name' in place ? writeStoredValue(storageKey, place) : removeStoredValue(storageKey);
    write.catch(showErrorToast);
  }

  return { origin: query.data ?? undefined, isOriginLoaded: !query.isPending, setOrigin };
}
