import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PairedDevice } from '../../bluetooth/types';
import { sessionEnded, sessionStarted } from '../sessionSlice';

export interface CachedDevice {
  device: PairedDevice;
  /** An unpaired device stays cached, so that its `readingIds` apply when it is paired again. */
  isPaired: boolean;
  /** Newest first, including deleted readings. */
  readingIds: string[];
}

interface DevicesState {
  /** Undefined until the stored cache is loaded. */
  cache?: CachedDevice[];
}

const initialState: DevicesState = {};

/** The signed-in user's devices as the server has them. The selectors apply the upload queue. */
export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    deviceCacheChanged: (_state, { payload }: PayloadAction<CachedDevice[]>) => ({
      cache: payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, () => initialState).addCase(sessionEnded, () => initialState),
});

export const { deviceCacheChanged } = devicesSlice.actions;
