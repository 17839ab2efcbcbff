import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { fetchTimeZone, searchTowns } from '../../services/towns';
import type { Coordinates } from '../../utils/geography';

export function useTownSearch(text: string) {
  return useQuery({
    queryKey: ['towns', text],
    queryFn: async ({ signal }) => (await searchTowns(text, signal)).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useTimeZoneAt(position: Coordinates | undefined) {
  return useQuery({
    queryKey: ['time-zone', position],
    queryFn: position
      ? async ({ signal }) => (await fetchTimeZone(position, signal)).time_zone
      : skipToken,
    staleTime: Infinity,
  });
}
