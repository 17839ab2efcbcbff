import type { Action } from '@reduxjs/toolkit';
import type { AppThunk } from '.';

/** Runs one storage task at a time, and dispatches its action if `userId` is still signed in. */
export function runStorageTask(userId: string, task: () => Promise<Action>): AppThunk {
  return (dispatch, getState, { queueMutex }) =>
    queueMutex.runExclusive(async () => {
      const action = await task();
      if (getState().session.current?.user.id === userId) {
        dispatch(action);
      }
    });
}
