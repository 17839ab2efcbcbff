import { t } from 'i18next';
import {
  createAbsence,
  createRecurrenceRule,
  createSlots,
  deleteAbsence,
  deleteRecurrenceRule,
  deleteSlot,
  setSlotStatus,
} from '../../services/schedule';
import type { Slot } from '../../services/schema.generated';
import { showErrorToast } from '../../utils/toast';
import { useSchedulingMutation } from '../appointments/schedulingMutation';

const DELETE_FUNCTIONS = { slot: deleteSlot, rule: deleteRecurrenceRule, absence: deleteAbsence };

export type ScheduleResource = keyof typeof DELETE_FUNCTIONS;

export function useCreateSlots() {
  return useSchedulingMutation({
    mutationFn: createSlots,
    getToast: ({ createdCount, skippedCount }) => {
      const title = t('schedule.addSlots.slotsAdded', { count: createdCount });
      return skippedCount === 0
        ? { tone: 'success', title }
        : { tone: 'info', title, message: t('schedule.addSlots.skipped', { count: skippedCount }) };
    },
  });
}

export function useCreateRecurrenceRule() {
  return useSchedulingMutation({
    mutationFn: createRecurrenceRule,
    getToast: () => ({ tone: 'success', title: t('schedule.addSlots.ruleAdded') }),
  });
}

export function useCreateAbsence() {
  return useSchedulingMutation({
    mutationFn: createAbsence,
    getToast: ({ booked_count: count }) => {
      const title = t('schedule.absence.added');
      return count === 0
        ? { tone: 'success', title }
        : { tone: 'info', title, message: t('schedule.absence.bookedCount', { count }) };
    },
  });
}

export function useToggleSlotBlock({ id, status }: Slot) {
  return useSchedulingMutation({
    mutationFn: () => setSlotStatus(id, status === 'free' ? 'blocked' : 'free'),
    onError: showErrorToast,
  });
}

export function useDeleteScheduleResource(resource: ScheduleResource) {
  return useSchedulingMutation({
    mutationFn: DELETE_FUNCTIONS[resource],
    getToast: () => ({ tone: 'success', title: t(`schedule.remove.${resource}.done`) }),
    onError: showErrorToast,
  });
}
