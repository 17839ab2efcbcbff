import { createFakeBluetoothTransport } from '../dev/bluetooth/fakeTransport';
import { createForaGlucoseRecord, createForaMeter } from '../dev/bluetooth/foraMeter';
import { pressButton } from './actions';
import { renderHealth } from './readingActions';

/** `valuesByTime` maps the meter's local times to values in mg/dL, oldest first. */
export function createGlucometer(valuesByTime, options = {}) {
  const records = Object.entries(valuesByTime).map(([time, mgdl]) =>
    createForaGlucoseRecord(new Date(time), mgdl),
  );
  return createForaMeter({ name: 'FORA GD40', records, ...options });
}

/** Presses "Measure with device". `readings` and `devices` are the fake API's arrays. */
export async function renderDevices(transportOptions, { readings = [], devices = [] } = {}) {
  const bluetooth = createFakeBluetoothTransport(transportOptions);
  const app = await renderHealth({ adapters: { bluetooth }, readings, devices });
  await pressButton('Measure with device');
  return { ...app, bluetooth, readings, devices };
}
