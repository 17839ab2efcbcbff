import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { fetchAppointments } from '../services/appointments';
import type { QueryParams } from '../services/types';
import { doctorKeys } from './doctors';
import { FIRST_CURSOR, selectItems } from './pagination';

export type AppointmentPeriod = NonNullable<QueryParams<'get', '/appointments'>['period']>;

export const appointmentKeys = {
  all: ['appointments'],
  forPeriod: (period: AppointmentPeriod) => ['appointments', 'list', period],
};

export function useAppointments(period: AppointmentPeriod) {
  return useInfiniteQuery({
    queryKey: appointmentKeys.forPeriod(period),
    queryFn: ({ pageParam, signal }) => fetchAppointments({ period, cursor: pageParam }, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    subscribed: useIsFocused(),
  });
}

/** Returns a function that refetches everything that a change to an appointment affects. */
export function useInvalidateAppointments() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: appointmentKeys.all }),
      queryClient.invalidateQueries({ queryKey: doctorKeys.all }),
    ]);
}
