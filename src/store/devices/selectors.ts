import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { selectEntries } from '../uploadQueue/selectors';
import { applyEntriesToDevices } from './changes';

const selectDevices = createSelector(
  (state: RootState) => state.devices.cache,
  selectEntries,
  (cache, entries) => cache && applyEntriesToDevices(cache, entries),
);

/** Sorted by model, and undefined until the stored cache is loaded. */
export const selectPairedDevices = createSelector(selectDevices, (devices) =>
  devices
    ?.filter(({ isPaired }) => isPaired)
    .map(({ device }) => device)
    .sort((first, second) => first.model.localeCompare(second.model)),
);

export function selectKnownReadingIds(state: RootState, deviceId: string): string[] {
  return selectDevices(state)?.find(({ device }) => device.id === deviceId)?.readingIds ?? [];
}
