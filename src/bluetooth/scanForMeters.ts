import type { BluetoothTransport } from '../adapters/bluetooth';
import { createDrivers } from './drivers';
import type { DiscoveredMeter } from './types';

const DEFAULT_DURATION_MS = 15_000;

interface ScanOptions {
  /** Receives each meter once, as soon as it is found. */
  onMeter?: (meter: DiscoveredMeter) => void;
  durationMs?: number;
  signal?: AbortSignal;
}

/** Resolves to the meters found when `durationMs` elapses or `signal` aborts. */
export async function scanForMeters(
  transport: BluetoothTransport,
  { onMeter, durationMs = DEFAULT_DURATION_MS, signal }: ScanOptions = {},
): Promise<DiscoveredMeter[]> {
  if (signal?.aborted) {
    return [];
  }
  const metersById = new Map<string, DiscoveredMeter>();
  const addMeter = (meter: DiscoveredMeter) => {
    if (!metersById.has(meter.ble_id)) {
      metersById.set(meter.ble_id, meter);
      onMeter?.(meter);
    }
  };

  const cleanups: (() => void)[] = [];
  try {
    await new Promise((resolve, reject) => {
      const timer = setTimeout(resolve, durationMs);
      signal?.addEventListener('abort', resolve);
      cleanups.push(
        () => clearTimeout(timer),
        () => signal?.removeEventListener('abort', resolve),
        ...Object.values(createDrivers(transport)).map((driver) => driver.scan(addMeter, reject)),
      );
    });
  } finally {
    cleanups.forEach((runCleanup) => runCleanup());
  }
  return [...metersById.values()];
}
