import { createFakeBluetoothTransport } from '../dev/bluetooth/fakeTransport';
import { pressButton } from './actions';
import { renderHealth } from './readingActions';

/** Presses "Measure with device". `readings` and `devices` are the fake API's arrays. */
export async function renderDevices(transportOptions, { readings = [], devices = [] } = {}) {
  const bluetooth = createFakeBluetoothTransport(transportOptions);
  const app = await renderHealth({ adapters: { bluetooth }, readings, devices });
  await pressButton('Measure with device');
  return { ...app, bluetooth, readings, devices };
}
