import { createFakeBluetoothTransport } from '../dev/bluetooth/fakeTransport';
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
