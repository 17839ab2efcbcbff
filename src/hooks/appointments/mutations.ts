import { t } from 'i18next';
import {
  cancelAppointment,
  markCompleted,
  markNoShow,
  rescheduleAppointment,
} from '../../services/appointments';
import { formatClinicDateTime } from '../../utils/format/dates';
import { showErrorToast } from '../../utils/toast';
import { showBookingError } from './booking';
import { useSchedulingMutation } from './schedulingMutation';

export function useCancelAsPatient(appointmentId: string) {
  return useSchedulingMutation({
    mutationFn: () => cancelAppointment(appointmentId),
    getToast: () => ({ tone: 'success', title: t('appointments.cancel.done') }),
    onError: showErrorToast,
  });
}

export function useCancelAsDoctor(appointmentId: string) {
  return useSchedulingMutation({
    mutationFn: (reason: string) => cancelAppointment(appointmentId, reason),
    getToast: () => ({ tone: 'success', title: t('appointments.cancel.done') }),
  });
}

export function useRescheduleAppointment(appointmentId: string) {
  const mutation = useSchedulingMutation({
    mutationFn: (slotId: string) => rescheduleAppointment(appointmentId, slotId),
    getToast: ({ starts_at, time_zone }) => ({
      tone: 'success',
      title: t('appointments.reschedule.done'),
      message: formatClinicDateTime(starts_at, time_zone),
    }),
    onError: (error, slotId): void => showBookingError(error, () => mutation.mutate(slotId)),
  });
  return mutation;
}

export function useMarkCompleted(appointmentId: string) {
  return useSchedulingMutation({
    mutationFn: () => markCompleted(appointmentId),
    getToast: () => ({ tone: 'success', title: t('schedule.complete.done') }),
    onError: showErrorToast,
  });
}

export function useMarkNoShow(appointmentId: string) {
  return useSchedulingMutation({
    mutationFn: () => markNoShow(appointmentId),
    getToast: () => ({ tone: 'success', title: t('schedule.noShow.done') }),
    onError: showErrorToast,
  });
}
