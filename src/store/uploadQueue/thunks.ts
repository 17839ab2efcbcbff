import type { AppThunk } from '..';
import type { Session } from '../../services/schema.generated';
import { updateDeviceCache } from '../devices/cache';
import { updateReadingCache } from '../readingCache';
import { runStorageTask } from '../runStorageTask';
import { getNextBatch, listCompletedEntries, sendBatch, type Batch } from './batches';
import { selectEntries, selectPendingEntries } from './selectors';
import { entriesAppended, entriesRejected, entriesRemoved, queueLoaded } from './slice';
import { appendOperations, readQueue, removeEntries, writeEntries } from './storage';
import { isReadingEntry, type Operation, type QueueEntry } from './types';

export function loadQueue(userId: string): AppThunk {
  return runStorageTask(userId, async () => queueLoaded(await readQueue(userId)));
}

/** Resolves once `operations` are stored on the phone, and rejects if the write fails. */
export function enqueueOperations(userId: string, operations: Operation[]): AppThunk {
  return runStorageTask(userId, async () =>
    entriesAppended(await appendOperations(userId, operations)),
  );
}

function saveRejections(userId: string, entries: QueueEntry[]): AppThunk {
  return runStorageTask(userId, async () => {
    await writeEntries(userId, entries);
    return entriesRejected(entries);
  });
}

function dequeueEntries(userId: string, entries: QueueEntry[]): AppThunk {
  return runStorageTask(userId, async () => {
    await removeEntries(userId, entries);
    return entriesRemoved(entries);
  });
}

/** Sends the signed-in user's pending entries in order. Rejects at the first failed request. */
export function uploadQueue(): AppThunk {
  return (dispatch, getState, { uploadMutex }) =>
    uploadMutex.runExclusive(async () => {
      const { session, uploadQueue: queue } = getState();
      // After a transient read error, the older entries must still be sent first.
      if (session.current !== undefined && queue.hasUnreadableEntries) {
        await dispatch(loadQueue(session.current.user.id));
      }
      for (;;) {
        const currentSession = getState().session.current;
        const batch = getNextBatch(selectPendingEntries(getState()));
        if (currentSession === undefined || batch === undefined) {
          return;
        }
        await dispatch(uploadBatch(currentSession, batch));
      }
    });
}

function uploadBatch({ user, token }: Session, batch: Batch): AppThunk {
  return async (dispatch, getState, { queryClient }) => {
    // Read before the request, so that an operation which is appended during it stays queued.
    const queuedEntries = selectEntries(getState());
    const sentEntries = await sendBatch(batch, token);
    // After an account deletion, storing the outcome would put the user's data back on the phone.
    if (getState().session.current?.user.id !== user.id) {
      return;
    }

    const rejectedEntries = sentEntries.filter((entry) => entry.rejection !== undefined);
    const acceptedEntries = sentEntries.filter((entry) => entry.rejection === undefined);
    const completedEntries = listCompletedEntries(queuedEntries, acceptedEntries);

    // The caches change before the queue does, so nothing disappears from the screen.
    await dispatch(updateDeviceCache(user.id, acceptedEntries));
    await updateReadingCache(queryClient, user.id, acceptedEntries.filter(isReadingEntry));
    await dispatch(dequeueEntries(user.id, completedEntries));
    await dispatch(saveRejections(user.id, rejectedEntries));
  };
}
