import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { requestLoginCode } from '../../services/auth';
import type { Credentials, Role, User } from '../../services/schema.generated';
import { deleteAccount, restoreSession, signIn, signOut } from '../../store/sessionThunks';
import { showErrorToast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../common/store';

export function useOptionalUser(): User | undefined {
  return useAppSelector((state) => state.session.current?.user);
}

export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (user === undefined) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}

/** For the screens that follow profile setup, before which the role is null. */
export function useCurrentRole(): Role {
  return useCurrentUser().role ?? 'patient';
}

export function useIsCurrentUser(userId: string): boolean {
  return useCurrentUser().id === userId;
}

/** Loads the stored session, if there is one, and returns whether loading has finished. */
export function useSessionRestore(): boolean {
  const dispatch = useAppDispatch();
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    void dispatch(restoreSession()).finally(() => setIsFinished(true));
  }, [dispatch]);

  return isFinished;
}

export function useRequestLoginCode() {
  return useMutation({ mutationFn: requestLoginCode });
}

export function useSignIn() {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: (credentials: Credentials) => dispatch(signIn(credentials)) });
}

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const { id } = useCurrentUser();
  return useMutation({ mutationFn: () => dispatch(deleteAccount(id)), onError: showErrorToast });
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: () => dispatch(signOut()), onError: showErrorToast });
}
