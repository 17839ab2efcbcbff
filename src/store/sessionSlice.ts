import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, User } from '../services/schema.generated';

interface SessionState {
  current?: Session;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => ({ current: action.payload }),
    sessionEnded: () => initialState,
    userUpdated(state, action: PayloadAction<User>) {
      if (state.current !== undefined) {
        state.current.user = action.payload;
      }
    },
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
