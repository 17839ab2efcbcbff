import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Grant, Scope } from '../../services/schema.generated';
import { changeScope, fetchGrants, revokeGrant, shareWithDoctor } from '../../services/sharing';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { appointmentKeys } from '../appointments/queries';
import { FIRST_CURSOR, selectItems } from '../common/pagination';
import { sharingKeys } from './cache';

export function useGrants() {
  return useInfiniteQuery({
    queryKey: sharingKeys.grants,
    queryFn: ({ pageParam, signal }) => fetchGrants(pageParam, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
  });
}

/** Changes one of the user's grants, and stays pending until the screen has refetched. */
function useGrantMutation<Input = void>(
  mutationFn: (input: Input) => Promise<unknown>,
  successTitle: string,
) {
  const queryClient = useQueryClient();
  const invalidateGrants = () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: sharingKeys.grants }),
      queryClient.invalidateQueries({ queryKey: appointmentKeys.details }),
    ]);

  return useMutation({
    mutationFn,
    onSuccess: async () => {
      await invalidateGrants();
      playSuccessHaptic();
      showToast({ tone: 'success', title: successTitle });
    },
    // After a timeout, the server may have applied the change.
    onError: () => void invalidateGrants(),
  });
}

export function useChangeScope(grantId: string) {
  return useGrantMutation(
    (scope: Scope) => changeScope(grantId, scope),
    t('sharing.grants.changed'),
  );
}

export function useRevokeGrant({ id, grantee_name: name }: Grant) {
  return useGrantMutation(() => revokeGrant(id), t('sharing.grants.revoked', { name }));
}

export function useShareWithDoctor(appointmentId: string, doctorName: string) {
  return useGrantMutation(
    (scope: Scope) => shareWithDoctor(appointmentId, scope),
    t('sharing.appointment.done', { name: doctorName }),
  );
}
