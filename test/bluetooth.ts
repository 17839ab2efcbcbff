import { createFakeBluetoothTransport } from '../dev/bluetooth/fakeTransport';
import { createForaGlucoseRecord, createForaMeter } from '../dev/bluetooth/foraMeter';
import { pairMeter } from '../src/bluetooth/pairMeter';
import { scanForMeters } from '../src/bluetooth/scanForMeters';
import { syncMeter } from '../src/bluetooth/syncMeter';

async function resolveWithTimers(promise) {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

/**
 * Scans for a simulated meter and pairs it, under fake timers. `runSync` carries the device and
 * the reading ids from one sync to the next, as the store does.
 */
export async function pairSimulatedMeter(simulatedMeter, knownReadingIds = new Set()) {
  const transport = createFakeBluetoothTransport({ meters: [simulatedMeter] });
  const [meter] = await resolveWithTimers(scanForMeters(transport, { durationMs: 0 }));
  const { device } = await pairMeter(transport, { meter, ownerId: 'owner-1' });

  async function runSync(options) {
    const result = await resolveWithTimers(
      syncMeter(transport, { device: { ...device }, knownReadingIds, ...options }),
    );
    Object.assign(device, result.device);
    result.readings.forEach((reading) => knownReadingIds.add(reading.id));
    return result;
  }

  return { transport, device, knownReadingIds, runSync };
}

/** `valuesByTime` maps the meter's local times to values in mg/dL, oldest first. */
export function createGlucometer(valuesByTime, options = {}) {
  const records = Object.entries(valuesByTime).map(([time, mgdl]) =>
    createForaGlucoseRecord(new Date(time), mgdl),
  );
  return createForaMeter({ name: 'FORA GD40', records, ...options });
}
