import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { getFailureCode, isTransientFailure } from '../../services/ApiError';
import { bookSlot, undoBooking } from '../../services/appointments';
import type { Appointment } from '../../services/schema.generated';
import { undoClosed, undoOffered } from '../../store/undoableBookingsSlice';
import { getErrorMessage } from '../../utils/errorMessage';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { useAppDispatch } from '../common/store';
import { useInvalidateAppointments } from './queries';

export function showBookingError(error: unknown, retryBooking: () => void): void {
  const code = getFailureCode(error);
  // A slot that the doctor has just deleted is not found; to the patient it is equally taken.
  if (code === 'slot_taken' || code === 'not_found') {
    showToast({
      tone: 'danger',
      title: t('errors.slot_taken'),
      message: t('booking.chooseAnother'),
    });
    return;
  }

  showToast({
    tone: 'danger',
    title: getErrorMessage(error),
    action: isTransientFailure(error)
      ? { label: t('common.retry'), onPress: retryBooking }
      : undefined,
  });
}

export function useBookSlot() {
  const dispatch = useAppDispatch();
  const invalidateAppointments = useInvalidateAppointments();

  const mutation = useMutation({
    mutationFn: bookSlot,
    onSuccess: async (appointment) => {
      dispatch(undoOffered(appointment));
      playSuccessHaptic();
      // The mutation stays pending until the grid can show the slot as booked.
      await invalidateAppointments();
    },
    onError: (error, slotId): void => {
      showBookingError(error, () => mutation.mutate(slotId));
      // Also after a timeout: the server may have completed the booking.
      void invalidateAppointments();
    },
  });
  return mutation;
}

export function useUndoBooking(appointment: Appointment) {
  const dispatch = useAppDispatch();
  const invalidateAppointments = useInvalidateAppointments();

  return useMutation({
    mutationFn: () => undoBooking(appointment.id),
    onSuccess: () => {
      dispatch(undoClosed(appointment));
      showToast({ tone: 'success', title: t('booking.undone') });
    },
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: t('booking.undoFailed'),
        message: getErrorMessage(error),
      }),
    onSettled: () => void invalidateAppointments(),
  });
}
