import { combineSlices, configureStore, type Action, type ThunkAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../adapters';
import { configureApiClient } from '../services/apiClient';
import { sessionSlice } from './sessionSlice';
import { expireSession } from './sessionThunks';
import { undoableBookingsSlice } from './undoableBookingsSlice';

const rootReducer = combineSlices(sessionSlice, undoableBookingsSlice);

interface ThunkDependencies {
  adapters: Adapters;
  queryClient: QueryClient;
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
export function createStore(dependencies: ThunkDependencies, apiUrl: string) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state after each action, which stalls on a long upload queue.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  configureApiClient(apiUrl, {
    getToken: () => store.getState().session.current?.token,
    onTokenRejected: () => void store.dispatch(expireSession()),
  });
  return store;
}
