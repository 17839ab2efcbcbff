import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectCurrentEntries,
  selectPendingEntries,
  selectRejectedEntries,
  selectWaitingCount,
} from '../../store/uploadQueue/selectors';
import { enqueueOperations, uploadQueue } from '../../store/uploadQueue/thunks';
import type { Operation, ReadingEntry } from '../../store/uploadQueue/types';
import { showToast } from '../../utils/toast';
import { useCurrentUser, useIsCurrentUser } from '../account/session';
import { useAppDispatch, useAppSelector } from '../common/store';
import { useIsInForeground } from '../common/useIsInForeground';
import { useIsOnline } from '../common/useIsOnline';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const NO_ENTRIES = new Map<string, ReadingEntry>();

/** Uploads with exponential backoff, which restarts on an append, a reconnect or a change of focus. */
export function useAutomaticUpload(): void {
  const dispatch = useAppDispatch();
  const hasPendingEntries = useAppSelector((state) => selectPendingEntries(state).length > 0);
  const appendCount = useAppSelector((state) => state.uploadQueue.appendCount);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!hasPendingEntries) {
      return;
    }
    let isCancelled = false;
    let timeoutId: ReturnType<typeof setTimeout>;

    function attemptUpload(retryDelayMs: number) {
      dispatch(uploadQueue()).catch(() => {
        if (!isCancelled) {
          const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
          timeoutId = setTimeout(() => attemptUpload(nextDelayMs), retryDelayMs);
        }
      });
    }

    attemptUpload(MIN_RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [dispatch, hasPendingEntries, appendCount, isOnline, isInForeground]);
}

export function useUploadStatus() {
  return {
    waitingCount: useAppSelector(selectWaitingCount),
    rejectedEntries: useAppSelector(selectRejectedEntries),
    hasUnreadableEntries: useAppSelector((state) => state.uploadQueue.hasUnreadableEntries),
  };
}

/** Maps reading ids to their queue entries. The map is empty for any patient but the user. */
export function useQueueEntries(patientId: string): ReadonlyMap<string, ReadingEntry> {
  const entries = useAppSelector(selectCurrentEntries);
  return useIsCurrentUser(patientId) ? entries : NO_ENTRIES;
}

/** Returns a function that resolves to whether the operation was stored, and reports a failure. */
export function useEnqueueOperation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;

  return async (operation: Operation): Promise<boolean> => {
    try {
      await dispatch(enqueueOperations(userId, [operation]));
      return true;
    } catch {
      showToast({
        tone: 'danger',
        title: t('readings.upload.writeFailed'),
        message: t('readings.upload.writeFailedHint'),
      });
      return false;
    }
  };
}
