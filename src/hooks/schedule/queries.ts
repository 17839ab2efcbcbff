import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchAbsences, fetchRecurrenceRules, fetchSchedule } from '../../services/schedule';
import type { Doctor, Schedule, ScheduleSlot } from '../../services/schema.generated';
import { getLocalDate, type LocalDate } from '../../utils/localTime';
import type { ScheduleRange } from '../../utils/scheduleRange';
import { useCurrentUser } from '../account/session';
import { SLOT_REFRESH_INTERVAL_MS } from '../doctors/queries';
import { SHARED_DATA_POLL_INTERVAL_MS } from '../sharing/pollInterval';

export type SlotsByDate = Partial<Record<LocalDate, ScheduleSlot[]>>;

export const scheduleKeys = {
  all: ['schedule'],
  availability: ['schedule', 'availability'],
  slots: ['schedule', 'slots'],
  forRange: (range: ScheduleRange) => ['schedule', 'slots', range],
};

export function useOwnDoctorProfile(): Doctor {
  const { id, doctor_profile } = useCurrentUser();
  if (doctor_profile === null) {
    throw new Error(`User ${id} has no doctor_profile`);
  }
  return doctor_profile;
}

function groupSlotsByDate({ items, time_zone }: Schedule): SlotsByDate {
  const slotsByDate: SlotsByDate = {};
  for (const slot of items) {
    (slotsByDate[getLocalDate(slot.starts_at, time_zone)] ??= []).push(slot);
  }
  return slotsByDate;
}

export function useSchedule(range: ScheduleRange) {
  return useQuery({
    queryKey: scheduleKeys.forRange(range),
    queryFn: ({ signal }) => fetchSchedule(range, signal),
    select: groupSlotsByDate,
    refetchInterval: ({ state }) =>
      state.data?.items.some((slot) => slot.appointment?.sharing)
        ? SHARED_DATA_POLL_INTERVAL_MS
        : SLOT_REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useAvailability() {
  return useQuery({
    queryKey: scheduleKeys.availability,
    queryFn: async ({ signal }) => {
      const [rules, absences] = await Promise.all([
        fetchRecurrenceRules(signal),
        fetchAbsences(signal),
      ]);
      return { rules: rules.items, absences: absences.items };
    },
  });
}
