import { combineSlices, configureStore, type Action, type ThunkAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { Adapters } from '../adapters';
import { configureApiClient } from '../services/apiClient';
import { devicesSlice } from './devices/slice';
import { persistReadingCache } from './readingCache';
import { sessionSlice } from './sessionSlice';
import { expireSession } from './sessionThunks';
import { undoableBookingsSlice } from './undoableBookingsSlice';
import { uploadQueueSlice } from './uploadQueue/slice';

const rootReducer = combineSlices(
  devicesSlice,
  sessionSlice,
  undoableBookingsSlice,
  uploadQueueSlice,
);

interface StoreDependencies {
  adapters: Adapters;
  queryClient: QueryClient;
}

interface ThunkDependencies extends StoreDependencies {
  /** Held while the stored upload queue or device cache is read or written. */
  queueMutex: Mutex;
  /** Held during an upload, so that requests stay in order. */
  uploadMutex: Mutex;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  Action
>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];

/** Creates the store and makes it the API client's source of the session token. */
export function createStore(dependencies: StoreDependencies, apiUrl: string) {
  const extraArgument: ThunkDependencies = {
    ...dependencies,
    queueMutex: new Mutex(),
    uploadMutex: new Mutex(),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state after each action, which stalls on a long upload queue.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  configureApiClient(apiUrl, {
    getToken: () => store.getState().session.current?.token,
    onTokenRejected: () => void store.dispatch(expireSession()),
  });
  persistReadingCache(dependencies.queryClient, () => store.getState().session.current?.user.id);
  return store;
}
