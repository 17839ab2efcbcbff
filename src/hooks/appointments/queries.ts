import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchAppointment, fetchAppointments } from '../../services/appointments';
import type { QueryParams } from '../../services/types';
import { FIRST_CURSOR, selectItems } from '../common/pagination';
import { doctorKeys, SLOT_REFRESH_INTERVAL_MS } from '../doctors/queries';
import { scheduleKeys } from '../schedule/queries';
import { SHARED_DATA_POLL_INTERVAL_MS } from '../sharing/pollInterval';

type AppointmentPeriod = NonNullable<QueryParams<'get', '/appointments'>['period']>;

export const appointmentKeys = {
  all: ['appointments'],
  details: ['appointments', 'detail'],
  forPeriod: (period: AppointmentPeriod) => ['appointments', 'list', period],
  forDetail: (appointmentId: string) => ['appointments', 'detail', appointmentId],
};

export function useAppointments(period: AppointmentPeriod) {
  return useInfiniteQuery({
    queryKey: appointmentKeys.forPeriod(period),
    queryFn: ({ pageParam, signal }) => fetchAppointments({ period, cursor: pageParam }, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    // A refetch requests every loaded page, and the past can have many.
    refetchInterval: period === 'past' ? false : SLOT_REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useAppointment(appointmentId: string) {
  return useQuery({
    queryKey: appointmentKeys.forDetail(appointmentId),
    queryFn: ({ signal }) => fetchAppointment(appointmentId, signal),
    refetchInterval: ({ state }) =>
      state.data?.sharing ? SHARED_DATA_POLL_INTERVAL_MS : SLOT_REFRESH_INTERVAL_MS,
  });
}

/** Returns a function that refetches everything that a change to an appointment affects. */
export function useInvalidateAppointments() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: appointmentKeys.all }),
      queryClient.invalidateQueries({ queryKey: doctorKeys.all }),
      queryClient.invalidateQueries({ queryKey: scheduleKeys.all }),
    ]);
}
