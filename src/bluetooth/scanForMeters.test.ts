import { createFakeBluetoothTransport } from '../../dev/bluetooth/fakeTransport';
import { scanForMeters } from './scanForMeters';

const GLUCOSE_SERVICE = '00001808-0000-1000-8000-00805f9b34fb';
const FORA_SERVICE = '00001523-1212-efde-1523-785feabcd123';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runScan(transport, options) {
  const [meters] = await Promise.all([scanForMeters(transport, options), jest.runAllTimersAsync()]);
  return meters;
}

function scanForPeripheral(name, serviceUuids = []) {
  const meters = [{ peripheral: { id: 'AA:01', name, serviceUuids } }];
  return runScan(createFakeBluetoothTransport({ meters }));
}

it.each([
  ['FORA 6 CONNECT', 'fora', 'glucometer', true],
  ['TNG VOICE', 'fora', 'glucometer', true],
  ['TAIDOC TD4257', 'fora', 'glucometer', true],
  ['FORA P30 PLUS', 'fora', 'bp_monitor', true],
  ['FORA D40', 'fora', 'bp_monitor', true],
  ['KD-926', 'ihealth', 'bp_monitor', true],
  ['KD-723', 'ihealth', 'bp_monitor', true],
  ['KD-723SE', 'ihealth', 'bp_monitor', false],
  ['KN-550BT 11070', 'ihealth', 'bp_monitor', false],
  ['BP3L', 'ihealth', 'bp_monitor', false],
  ['BP5S 11070', 'ihealth', 'bp_monitor', false],
  ['BG5S 11070', 'ihealth', 'glucometer', false],
  ['iHealth BG1A', 'ihealth', 'glucometer', false],
])('recognizes %s as %s %s with canSync %s', async (model, maker, kind, canSync) => {
  expect(await scanForPeripheral(model)).toEqual([
    { ble_id: 'AA:01', model, maker, kind, canSync },
  ]);
});

it('recognizes an iHealth meter by its advertised profile', async () => {
  const meters = await scanForPeripheral('iHealth Glucometer', [GLUCOSE_SERVICE]);

  expect(meters).toMatchObject([{ maker: 'ihealth', kind: 'glucometer', canSync: true }]);
});

it.each([
  ['FORA IR40', [FORA_SERVICE]],
  ['TAIDOC TD8255', [FORA_SERVICE]],
  ['Nordic_Blinky', [FORA_SERVICE]],
  ['iHealth HS2S', []],
  ['Contour7830H', [GLUCOSE_SERVICE]],
])('ignores %s', async (name, serviceUuids) => {
  expect(await scanForPeripheral(name, serviceUuids)).toEqual([]);
});

it('reports a meter once although it advertises repeatedly', async () => {
  const meter = { peripheral: { id: 'AA:01', name: 'FORA GD40', serviceUuids: [] } };
  const onMeter = jest.fn();

  await runScan(createFakeBluetoothTransport({ meters: [meter, meter] }), { onMeter });

  expect(onMeter).toHaveBeenCalledTimes(1);
});

it('releases the scan after its duration', async () => {
  const transport = createFakeBluetoothTransport();

  expect(await runScan(transport)).toHaveLength(5);
  expect(transport.countOpenHandles()).toBe(0);
});

it('resolves to the meters found so far when aborted', async () => {
  const transport = createFakeBluetoothTransport({ pacing: 'realistic' });
  const controller = new AbortController();

  const meters = await runScan(transport, {
    signal: controller.signal,
    onMeter: () => controller.abort(),
  });

  expect(meters).toMatchObject([{ model: 'FORA GD40' }]);
  expect(transport.countOpenHandles()).toBe(0);
});

it.each([
  ['denied', 'permission_denied'],
  ['off', 'bluetooth_off'],
])('rejects in the %s state', async (state, code) => {
  const transport = createFakeBluetoothTransport({ state });

  await expect(runScan(transport)).rejects.toMatchObject({ code });
  expect(transport.countOpenHandles()).toBe(0);
});
