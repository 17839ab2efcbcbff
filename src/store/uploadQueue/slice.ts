import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, sessionStarted } from '../sessionSlice';
import type { QueueEntry, StoredQueue } from './types';

interface UploadQueueState extends StoredQueue {
  /** Increases with each append, which starts an upload. */
  appendCount: number;
}

const initialState: UploadQueueState = { entries: [], hasUnreadableEntries: false, appendCount: 0 };

/** Mirrors the signed-in user's stored queue. Each action follows the write that it reports. */
export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    queueLoaded: (state, { payload }: PayloadAction<StoredQueue>) => ({ ...state, ...payload }),
    queueLoadFailed(state) {
      state.hasUnreadableEntries = true;
    },
    entriesAppended(state, { payload }: PayloadAction<QueueEntry[]>) {
      state.entries = state.entries.concat(payload);
      state.appendCount += 1;
    },
    entriesRejected(state, { payload }: PayloadAction<QueueEntry[]>) {
      const rejectedEntries = new Map(payload.map((entry) => [entry.sequence, entry]));
      state.entries = state.entries.map((entry) => rejectedEntries.get(entry.sequence) ?? entry);
    },
    entriesRemoved(state, { payload }: PayloadAction<QueueEntry[]>) {
      const sequences = new Set(payload.map((entry) => entry.sequence));
      state.entries = state.entries.filter((entry) => !sequences.has(entry.sequence));
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, () => initialState).addCase(sessionEnded, () => initialState),
});

export const { queueLoaded, queueLoadFailed, entriesAppended, entriesRejected, entriesRemoved } =
  uploadQueueSlice.actions;
