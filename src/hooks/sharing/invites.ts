import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Invite } from '../../services/schema.generated';
import { acceptInvite, cancelInvite, createInvite, fetchInvites } from '../../services/sharing';
import { playSuccessHaptic } from '../../utils/haptics';
import { showErrorToast, showToast } from '../../utils/toast';
import { sharingKeys } from './cache';

export function useInvites() {
  return useQuery({
    queryKey: sharingKeys.invites,
    queryFn: async ({ signal }) => (await fetchInvites(signal)).items,
  });
}

export function useCreateInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createInvite,
    onSuccess: (invite) => {
      queryClient.setQueryData<Invite[]>(sharingKeys.invites, (items = []) => [invite, ...items]);
      playSuccessHaptic();
    },
    onError: showErrorToast,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: sharingKeys.invites }),
  });
}

export function useCancelInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cancelInvite,
    onSuccess: () => showToast({ tone: 'success', title: t('sharing.invite.cancelled') }),
    onError: showErrorToast,
    // The invite may have become a grant in the meantime.
    onSettled: () => queryClient.invalidateQueries({ queryKey: sharingKeys.outgoing }),
  });
}

export function useAcceptInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: acceptInvite,
    onSuccess: () => {
      playSuccessHaptic();
      void queryClient.invalidateQueries({ queryKey: sharingKeys.patients });
    },
  });
}
