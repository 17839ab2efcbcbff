import type { Action } from '@reduxjs/toolkit';
import type { AppThunk } from '..';
import type { Session } from '../../services/schema.generated';
import { updateReadingCache } from '../readingCache';
import { getNextBatch, sendBatch, type Batch } from './batches';
import { selectEntries, selectPendingEntries } from './selectors';
import { entriesAppended, entriesRejected, entriesRemoved, queueLoaded } from './slice';
import { appendOperations, readQueue, removeEntries, writeEntries } from './storage';
import type { Operation, QueueEntry } from './types';

/** Runs one storage task at a time, and dispatches its action if `userId` is still signed in. */
function runStorageTask(userId: string, task: () => Promise<Action>): AppThunk {
  return (dispatch, getState, { queueMutex }) =>
    queueMutex.runExclusive(async () => {
      const action = await task();
      if (getState().session.current?.user.id === userId) {
        dispatch(action);
      }
    });
}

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

    const rejectedEntries = sentEntries.filter((entry) => entry.rejection !== undefined);
    const acceptedEntries = sentEntries.filter((entry) => entry.rejection === undefined);
    const acceptedIds = new Set(acceptedEntries.map(({ operation }) => operation.reading.id));
    const completedEntries = queuedEntries.filter(({ operation }) =>
      acceptedIds.has(operation.reading.id),
    );

    // The cache changes before the queue does, so a reading never disappears from the screen.
    await updateReadingCache(queryClient, user.id, acceptedEntries);
    await dispatch(dequeueEntries(user.id, completedEntries));
    await dispatch(saveRejections(user.id, rejectedEntries));
  };
}
