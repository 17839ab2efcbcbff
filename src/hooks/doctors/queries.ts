import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getAbsoluteUrl } from '../../services/apiClient';
import { fetchDoctor, fetchFreeSlots, fetchReviews, searchDoctors } from '../../services/doctors';
import type { QueryParams } from '../../services/types';
import { FIRST_CURSOR, selectItems } from '../common/pagination';

export type DoctorSearchParams = Omit<QueryParams<'get', '/doctors'>, 'cursor'>;

export const SLOT_REFRESH_INTERVAL_MS = 60_000;

export const doctorKeys = {
  all: ['doctors'],
  forSearch: (params: DoctorSearchParams) => ['doctors', 'search', params],
  forProfile: (doctorId: string) => ['doctors', doctorId, 'profile'],
  forSlots: (doctorId: string) => ['doctors', doctorId, 'slots'],
  forReviews: (doctorId: string) => ['doctors', doctorId, 'reviews'],
};

export function useDoctorSearch(params: DoctorSearchParams, isEnabled: boolean) {
  return useInfiniteQuery({
    queryKey: doctorKeys.forSearch(params),
    queryFn: ({ pageParam, signal }) => searchDoctors({ ...params, cursor: pageParam }, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    // Resubscribing refetches stale data when the user returns to the screen.
    subscribed: useIsFocused(),
  });
}

export function useDoctor(doctorId: string) {
  return useQuery({
    queryKey: doctorKeys.forProfile(doctorId),
    queryFn: ({ signal }) => fetchDoctor(doctorId, signal),
  });
}

export function useFreeSlots(doctorId: string) {
  return useQuery({
    queryKey: doctorKeys.forSlots(doctorId),
    queryFn: async ({ signal }) => (await fetchFreeSlots(doctorId, signal)).items,
    refetchInterval: SLOT_REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useReviews(doctorId: string) {
  return useInfiniteQuery({
    queryKey: doctorKeys.forReviews(doctorId),
    queryFn: ({ pageParam, signal }) => fetchReviews(doctorId, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: (page) => page.next_page,
    select: selectItems,
  });
}

export function getPhotoUri(doctor: { photo_url: string | null } | null): string | undefined {
  return doctor?.photo_url ? getAbsoluteUrl(doctor.photo_url) : undefined;
}
