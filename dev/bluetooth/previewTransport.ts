import { addHours } from 'date-fns';
import { SERIAL_NUMBER } from '../../src/bluetooth/gatt/characteristics';
import { createDemoMeters } from './demoMeters';
import { createFakeBluetoothTransport } from './fakeTransport';
import { createForaGlucoseRecord, createForaMeter } from './foraMeter';
import { createGattPressureMonitor } from './gattMeters';
import type { SimulatedMeter } from './SimulatedMeter';

const UNAVAILABLE_STATES = ['off', 'denied', 'unsupported'] as const;

/** docs/devices.md lists the values of the query parameters `bluetooth` and `meters`. */
export function createPreviewBluetoothTransport(parameters: URLSearchParams) {
  return createFakeBluetoothTransport({
    state: UNAVAILABLE_STATES.find((state) => state === parameters.get('bluetooth')),
    meters: createMeters(parameters.get('meters')),
    pacing: 'realistic',
  });
}

function createMeters(scenario: string | null): SimulatedMeter[] {
  switch (scenario) {
    case 'none':
      return [];
    case 'oldest-record':
      return createDemoMeters(1);
    case 'dangerous':
      return createDangerousMeters();
    case 'no-profile':
      return [
        {
          ...createGattPressureMonitor({ name: 'iHealth KD-723', records: [] }),
          characteristics: [SERIAL_NUMBER],
        },
      ];
    default:
      return createDemoMeters();
  }
}

function createDangerousMeters(): SimulatedMeter[] {
  const now = new Date();
  return [
    createForaMeter({
      name: 'FORA GD40',
      records: [createForaGlucoseRecord(addHours(now, 1), 55)],
      clockOffsetMinutes: 60,
    }),
    createForaMeter({
      name: 'FORA MD6',
      serialNumber: '4141202000310482',
      records: [createForaGlucoseRecord(now, 601)],
    }),
  ];
}
