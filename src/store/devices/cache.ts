import type { AppThunk } from '..';
import { fetchDevices } from '../../services/devices';
import {
  getUserKey,
  listStoredKeys,
  readVersionedValues,
  writeVersionedValues,
} from '../../utils/storage';
import { runStorageTask } from '../runStorageTask';
import type { QueueEntry } from '../uploadQueue/types';
import { applyEntriesToDevices, applyServerDevices, getDeviceId } from './changes';
import { deviceCacheChanged, type CachedDevice } from './slice';

const FORMAT_VERSION = 1;

function getKeyPrefix(userId: string): string {
  return getUserKey(userId, 'devices/');
}

async function readCache(userId: string): Promise<CachedDevice[]> {
  return readVersionedValues(await listStoredKeys(getKeyPrefix(userId)), FORMAT_VERSION);
}

function writeCache(userId: string, cache: CachedDevice[]): Promise<void> {
  return writeVersionedValues(
    cache.map((cachedDevice) => [getKeyPrefix(userId) + cachedDevice.device.id, cachedDevice]),
    FORMAT_VERSION,
  );
}

function changeCache(userId: string, applyChange: (cache: CachedDevice[]) => CachedDevice[]) {
  return runStorageTask(userId, async () => {
    const cache = applyChange(await readCache(userId));
    // The server has the same data, and a full disk must not block the upload that frees it.
    await writeCache(userId, cache).catch(() => undefined);
    return deviceCacheChanged(cache);
  });
}

export function loadDeviceCache(userId: string): AppThunk {
  return runStorageTask(userId, async () => deviceCacheChanged(await readCache(userId)));
}

export function refreshDeviceCache(): AppThunk {
  // Without the mutex, a response could predate an upload and revert it in the cache.
  return (dispatch, getState, { uploadMutex }) =>
    uploadMutex.runExclusive(async () => {
      const session = getState().session.current;
      if (session === undefined) {
        return;
      }
      const devices = await fetchDevices(session.token);
      // A response can arrive after its account was deleted.
      if (getState().session.current?.token === session.token) {
        await dispatch(changeCache(session.user.id, (cache) => applyServerDevices(cache, devices)));
      }
    });
}

/** Applies uploaded entries to the cache. */
export function updateDeviceCache(userId: string, entries: QueueEntry[]): AppThunk {
  return async (dispatch) => {
    if (entries.some(({ operation }) => getDeviceId(operation) !== null)) {
      await dispatch(changeCache(userId, (cache) => applyEntriesToDevices(cache, entries)));
    }
  };
}
