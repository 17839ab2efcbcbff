import type { Device } from '../../services/schema.generated';
import type { Operation, QueueEntry } from '../uploadQueue/types';
import type { CachedDevice } from './slice';

/** The number of ids that the server returns: twice the memory of a full meter. */
const MAX_READING_ID_COUNT = 2000;

export function getDeviceId(operation: Operation): string | null {
  return 'device' in operation ? operation.device.id : operation.reading.device_id;
}

/** Returns `cache` as it is after `entries`. */
export function applyEntriesToDevices(
  cache: CachedDevice[],
  entries: QueueEntry[],
): CachedDevice[] {
  const cacheById = indexById(cache);
  for (const { operation } of entries) {
    if ('device' in operation) {
      const { type, device } = operation;
      const readingIds = cacheById.get(device.id)?.readingIds ?? [];
      cacheById.set(device.id, { device, isPaired: type === 'saveDevice', readingIds });
    }
  }
  return [...cacheById.values()].map((cachedDevice) => addReadingIds(cachedDevice, entries));
}

/** Returns `cache` updated from the server's list of paired devices. */
export function applyServerDevices(cache: CachedDevice[], devices: Device[]): CachedDevice[] {
  const cacheById = indexById(cache.map((cachedDevice) => ({ ...cachedDevice, isPaired: false })));
  for (const { recent_reading_ids: readingIds, ...device } of devices) {
    // The server has the `ble_id` of the phone that synced last, which may not be valid here.
    const { ble_id } = cacheById.get(device.id)?.device ?? device;
    cacheById.set(device.id, { device: { ...device, ble_id }, isPaired: true, readingIds });
  }
  return [...cacheById.values()];
}

function indexById(cache: CachedDevice[]): Map<string, CachedDevice> {
  return new Map(cache.map((cachedDevice) => [cachedDevice.device.id, cachedDevice]));
}

function addReadingIds(cachedDevice: CachedDevice, entries: QueueEntry[]): CachedDevice {
  const queuedIds = entries.flatMap(({ operation }) =>
    'reading' in operation && operation.reading.device_id === cachedDevice.device.id
      ? operation.reading.id
      : [],
  );
  const readingIds = new Set([...queuedIds.reverse(), ...cachedDevice.readingIds]);
  return { ...cachedDevice, readingIds: [...readingIds].slice(0, MAX_READING_ID_COUNT) };
}
