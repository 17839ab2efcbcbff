import { createFakeBluetoothTransport } from '../../dev/bluetooth/fakeTransport';
import { createForaMeter } from '../../dev/bluetooth/foraMeter';
import { createGattPressureMonitor } from '../../dev/bluetooth/gattMeters';
import { pairMeter } from './pairMeter';

const GLUCOMETER = { maker: 'fora', kind: 'glucometer', model: 'FORA GD40', canSync: true };
const MONITOR = { maker: 'ihealth', kind: 'bp_monitor', model: 'KD-926', canSync: true };

function createTransport(simulatedMeter, bleId = 'AA:01') {
  const peripheral = { ...simulatedMeter.peripheral, id: bleId };
  return createFakeBluetoothTransport({ meters: [{ ...simulatedMeter, peripheral }] });
}

async function getMonitorId({ serialNumber = 'SN1', bleId = 'AA:01', ownerId = 'owner-1' }) {
  const monitor = createGattPressureMonitor({ name: 'KD-926', serialNumber, records: [] });
  const meter = { ...MONITOR, ble_id: bleId };
  const { device } = await pairMeter(createTransport(monitor, bleId), { meter, ownerId });
  return device.id;
}

it('identifies the meter and disconnects', async () => {
  const transport = createTransport(
    createForaMeter({ name: 'FORA GD40', serialNumber: '0123456789ABCDEF', records: [] }),
  );

  const result = await pairMeter(transport, {
    meter: { ...GLUCOMETER, ble_id: 'AA:01' },
    ownerId: 'owner-1',
  });

  expect(result).toEqual({
    supportsUserNumber: false,
    device: {
      id: 'd6bfca9e-4b75-5691-9878-262c1ab9ea23',
      maker: 'fora',
      kind: 'glucometer',
      model: 'FORA GD40',
      ble_id: 'AA:01',
      serial_number: '0123456789ABCDEF',
      user_number: null,
      last_sync_at: null,
      last_record_index: null,
    },
  });
  expect(transport.countOpenHandles()).toBe(0);
});

it('derives the same id on a second phone', async () => {
  expect(await getMonitorId({ bleId: 'BB:02' })).toBe(await getMonitorId({}));
});

it.each([{ ownerId: 'owner-2' }, { serialNumber: 'SN2' }])(
  'derives another id for %j',
  async (changes) => {
    expect(await getMonitorId(changes)).not.toBe(await getMonitorId({}));
  },
);

it.each(['Serial Number', '0000', ''])(
  'derives the id from ble_id when the serial number is "%s"',
  async (serialNumber) => {
    const otherId = await getMonitorId({ serialNumber, bleId: 'BB:02' });

    expect(otherId).not.toBe(await getMonitorId({ serialNumber }));
  },
);

it('does not subscribe to a monitor, which may send its records only once', async () => {
  const monitor = createGattPressureMonitor({ name: 'KD-926', records: [] });
  jest.spyOn(monitor, 'handleSubscribe');

  const { supportsUserNumber } = await pairMeter(createTransport(monitor), {
    meter: { ...MONITOR, ble_id: 'AA:01' },
    ownerId: 'owner-1',
  });

  expect(supportsUserNumber).toBe(true);
  expect(monitor.handleSubscribe).not.toHaveBeenCalled();
});

it.each([
  ['needs the closed SDK', false],
  ['lacks the standard profile', true],
])('rejects a model that %s', async (_description, canSync) => {
  const transport = createTransport({ characteristics: [] });

  const pairing = pairMeter(transport, {
    meter: { ...MONITOR, ble_id: 'AA:01', canSync },
    ownerId: 'owner-1',
  });

  await expect(pairing).rejects.toMatchObject({ code: 'unsupported_model' });
  expect(transport.countOpenHandles()).toBe(0);
});
