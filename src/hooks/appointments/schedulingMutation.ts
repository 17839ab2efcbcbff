import { useMutation } from '@tanstack/react-query';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast, type ToastContent } from '../../utils/toast';
import { useInvalidateAppointments } from './queries';

interface SchedulingMutationOptions<Input, Result> {
  mutationFn: (input: Input) => Promise<Result>;
  getToast?: (result: Result) => ToastContent;
  /** Omitted when a form shows the error. */
  onError?: (error: unknown, input: Input) => void;
}

/** Changes an appointment, a rating or the schedule, and stays pending until the screen has refetched. */
export function useSchedulingMutation<Result, Input = void>(
  options: SchedulingMutationOptions<Input, Result>,
) {
  const { mutationFn, getToast, onError } = options;
  const invalidateAppointments = useInvalidateAppointments();

  return useMutation({
    mutationFn,
    onSuccess: async (result) => {
      await invalidateAppointments();
      playSuccessHaptic();
      if (getToast) {
        showToast(getToast(result));
      }
    },
    onError: (error, input) => {
      onError?.(error, input);
      // A refusal implies stale data, and after a timeout the server may have applied the change.
      void invalidateAppointments();
    },
  });
}
