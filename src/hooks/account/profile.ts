import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PickedPhoto } from '../../adapters/photoPicker';
import {
  fetchAccount,
  saveDoctorProfile,
  updateAccount,
  uploadPhoto,
} from '../../services/account';
import type { DoctorProfileInput, User, UserChanges } from '../../services/schema.generated';
import { saveUser } from '../../store/sessionThunks';
import { useAppDispatch } from '../common/store';
import { doctorKeys } from '../doctors/queries';

const ACCOUNT_KEY = ['account'];
const VERIFICATION_POLL_INTERVAL_MS = 15_000;

/** Keeps the session's user current, for example after the operator verifies a doctor. */
export function useAccountRefresh() {
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({ signal }) => {
      const user = await fetchAccount(signal);
      await dispatch(saveUser(user));
      return user;
    },
    refetchInterval: ({ state }) =>
      state.data?.doctor_profile?.verified === false && VERIFICATION_POLL_INTERVAL_MS,
  });
}

function useAccountMutation<Input>(mutationFn: (input: Input) => Promise<User>) {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (user) => {
      // A refresh that started earlier would overwrite the change.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      await dispatch(saveUser(user));
      void queryClient.invalidateQueries({ queryKey: doctorKeys.all });
    },
  });
}

export function useUpdateAccount() {
  return useAccountMutation((changes: UserChanges) => updateAccount(changes));
}

interface DoctorAccountInput {
  name: string;
  profile: DoctorProfileInput;
  photo?: PickedPhoto;
}

export function useSaveDoctorAccount() {
  // Each request is idempotent, so saving again completes a partly failed attempt.
  return useAccountMutation(async ({ name, profile, photo }: DoctorAccountInput) => {
    const user = await updateAccount({ role: 'doctor', name });
    const doctor = await saveDoctorProfile(profile);
    return { ...user, doctor_profile: photo ? await uploadPhoto(photo) : doctor };
  });
}
