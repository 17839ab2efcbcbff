import { t } from 'i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { createRating, deleteRating, updateRating } from '../../services/ratings';
import type { Appointment, RatingInput } from '../../services/schema.generated';
import { showErrorToast } from '../../utils/toast';
import { useSchedulingMutation } from './schedulingMutation';

/** Creates the appointment's rating, or updates the existing one. */
export function useSaveRating({ id, rating }: Appointment) {
  return useSchedulingMutation({
    mutationFn: (content: Omit<RatingInput, 'appointment_id'>) =>
      rating ? updateRating(rating.id, content) : createRating({ ...content, appointment_id: id }),
    getToast: () => ({ tone: 'success', title: t('appointments.rating.saved') }),
  });
}

export function useRatingRemoval() {
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, isSuccess } = useSchedulingMutation({
    mutationFn: deleteRating,
    getToast: () => ({ tone: 'success', title: t('appointments.rating.remove.done') }),
    onError: showErrorToast,
  });

  async function confirmRemoval(ratingId: string) {
    const dialog = t('appointments.rating.remove.dialog', { returnObjects: true });
    if (await requestConfirmation({ ...dialog, isDestructive: true })) {
      mutate(ratingId);
    }
  }

  return { confirmRemoval, isRemoving: isPending, isRemoved: isSuccess };
}
