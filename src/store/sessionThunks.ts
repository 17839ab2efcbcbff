import { t } from 'i18next';
import type { AppThunk } from '.';
import { deleteUser } from '../services/account';
import { getFailureCode } from '../services/ApiError';
import { createSession, deleteSession } from '../services/auth';
import type { Credentials, Session, User } from '../services/schema.generated';
import {
  getUserKey,
  listStoredKeys,
  readStoredValue,
  removeStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '../utils/storage';
import { showToast } from '../utils/toast';
import { removeReadingCache, restoreReadingCache } from './readingCache';
import { sessionEnded, sessionStarted, userUpdated } from './sessionSlice';
import { queueLoadFailed } from './uploadQueue/slice';
import { loadQueue } from './uploadQueue/thunks';

export const TOKEN_KEY = 'session-token';
/** Holds the token of a session that ended on the phone but not yet on the server. */
const ENDED_TOKEN_KEY = 'ended-session-token';
/** The user is stored too, so that the app opens signed in while offline. */
export const USER_KEY = 'session-user';

/** This key is set from a deletion request until a response shows whether the account exists. */
function getPendingDeletionKey(userId: string): string {
  return getUserKey(userId, 'pending-deletion');
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    void dispatch(revokeEndedSession());
    const token = await adapters.secureStorage.getItem(TOKEN_KEY);
    const user = await readStoredValue<User>(USER_KEY);
    // The iOS keychain outlives an uninstall, so a token can exist without a user.
    if (token !== null && user !== undefined) {
      await dispatch(startSession({ token, user }));
    }
  };
}

export function signIn(credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const session = await createSession(credentials);
    await dispatch(revokeEndedSession());
    await adapters.secureStorage.setItem(TOKEN_KEY, session.token);
    await writeStoredValue(USER_KEY, session.user);
    await dispatch(startSession(session));
  };
}

function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, { queryClient }) => {
    await restoreReadingCache(queryClient, session.user.id);
    dispatch(sessionStarted(session));
    await dispatch(loadQueue(session.user.id)).catch(() => dispatch(queueLoadFailed()));
  };
}

export function saveUser(user: User): AppThunk {
  return async (dispatch, getState) => {
    // A response can arrive after its user signed out.
    if (getState().session.current?.user.id === user.id) {
      dispatch(userUpdated(user));
      await writeStoredValue(USER_KEY, user);
      await removeStoredValue(getPendingDeletionKey(user.id));
    }
  };
}

/** The upload queue stays stored, and uploads when its user signs in again. */
function endSession(): AppThunk {
  return async (dispatch, getState, { adapters, queryClient }) => {
    const userId = getState().session.current?.user.id;
    dispatch(sessionEnded());
    queryClient.clear();
    await Promise.all([
      adapters.secureStorage.removeItem(TOKEN_KEY),
      removeStoredValue(USER_KEY),
      userId && removeReadingCache(userId),
    ]);
    adapters.fileSharing.deleteFiles();
  };
}

/** Handles a 401. After a deletion request without a response, it means that the deletion succeeded. */
export function expireSession(): AppThunk {
  return async (dispatch, getState) => {
    const userId = getState().session.current?.user.id;
    await dispatch(endSession());
    if (userId !== undefined && (await readStoredValue<true>(getPendingDeletionKey(userId)))) {
      await dispatch(completeDeletion(userId));
    } else {
      showToast({ tone: 'info', title: t('errors.unauthenticated') });
    }
  };
}

export function deleteAccount(userId: string): AppThunk {
  return async (dispatch) => {
    await writeStoredValue(getPendingDeletionKey(userId), true);
    try {
      await deleteUser();
    } catch (error) {
      // The API client has already dispatched expireSession for a 401.
      if (getFailureCode(error) === 'unauthenticated') {
        return;
      }
      throw error;
    }
    await dispatch(endSession());
    await dispatch(completeDeletion(userId));
  };
}

function completeDeletion(userId: string): AppThunk {
  return async (_dispatch, _getState, { queueMutex }) => {
    await queueMutex.runExclusive(async () =>
      removeStoredValues(await listStoredKeys(getUserKey(userId, ''))),
    );
    showToast({ tone: 'success', title: t('account.deletion.done') });
  };
}

export function signOut(): AppThunk {
  return async (dispatch, getState, { adapters }) => {
    const token = getState().session.current?.token;
    if (token !== undefined) {
      await adapters.secureStorage.setItem(ENDED_TOKEN_KEY, token);
      await dispatch(endSession());
      await dispatch(revokeEndedSession());
    }
  };
}

/** After an offline sign-out, the next launch or sign-in repeats the request. */
function revokeEndedSession(): AppThunk {
  return async (_dispatch, _getState, { adapters }) => {
    const token = await adapters.secureStorage.getItem(ENDED_TOKEN_KEY);
    if (token === null) {
      return;
    }
    const isRevoked = await deleteSession(token).then(
      () => true,
      (error: unknown) => getFailureCode(error) === 'unauthenticated',
    );
    if (isRevoked) {
      await adapters.secureStorage.removeItem(ENDED_TOKEN_KEY);
    }
  };
}
