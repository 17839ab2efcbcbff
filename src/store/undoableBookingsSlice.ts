import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appointment } from '../services/schema.generated';
import { sessionEnded, sessionStarted } from './sessionSlice';

const initialState: Appointment[] = [];

/** The appointments whose Undo bar is showing. */
export const undoableBookingsSlice = createSlice({
  name: 'undoableBookings',
  initialState,
  reducers: {
    undoOffered: (state, { payload }: PayloadAction<Appointment>) => [
      ...state.filter(({ id }) => id !== payload.id),
      payload,
    ],
    undoClosed: (state, { payload }: PayloadAction<Appointment>) =>
      state.filter(({ id }) => id !== payload.id),
  },
  // Also at the start of a session, because a booking's response can arrive after sign-out.
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, () => initialState).addCase(sessionEnded, () => initialState),
});

export const { undoOffered, undoClosed } = undoableBookingsSlice.actions;
