import {
  BluetoothError,
  createStateError,
  type BluetoothState,
  type BluetoothTransport,
} from '../../src/adapters/bluetooth';
import { createDemoMeters } from './demoMeters';
import { createFakeConnection, waitForDelay } from './fakeConnection';
import type { SimulatedMeter } from './SimulatedMeter';

const DELAYS_BY_PACING = {
  instant: { advertisementDelayMs: 0, connectDelayMs: 0, frameDelayMs: 0 },
  realistic: { advertisementDelayMs: 350, connectDelayMs: 800, frameDelayMs: 30 },
};

interface FakeBluetoothOptions {
  state?: BluetoothState;
  /** Defaults to the demo meters. With an empty array, a scan finds nothing. */
  meters?: SimulatedMeter[];
  pacing?: keyof typeof DELAYS_BY_PACING;
}

interface FakeBluetoothTransport extends BluetoothTransport {
  setState(state: BluetoothState): void;
  /** Replaces the meters in range. */
  setMeters(meters: SimulatedMeter[]): void;
  /** Counts the scans and connections that have not been released. */
  countOpenHandles(): number;
}

/** A transport that exchanges bytes with simulated meters, so that the real drivers run. */
export function createFakeBluetoothTransport({
  state = 'on',
  meters = createDemoMeters(),
  pacing = 'instant',
}: FakeBluetoothOptions = {}): FakeBluetoothTransport {
  const { advertisementDelayMs, connectDelayMs, frameDelayMs } = DELAYS_BY_PACING[pacing];
  const stateListeners = new Set<(state: BluetoothState) => void>();
  const openHandles = new Set<symbol>();

  return {
    requestPermission: () => Promise.resolve(state),

    subscribeToState(onState) {
      stateListeners.add(onState);
      return () => stateListeners.delete(onState);
    },

    scan(onPeripheral, onError) {
      const handle = Symbol('scan');
      openHandles.add(handle);
      if (state !== 'on') {
        onError(createStateError(state));
      } else {
        meters.forEach(({ peripheral }, index) => {
          void waitForDelay(advertisementDelayMs * (index + 1)).then(() => {
            if (openHandles.has(handle)) {
              onPeripheral(peripheral);
            }
          });
        });
      }
      return () => openHandles.delete(handle);
    },

    async connect(peripheralId, signal) {
      if (state !== 'on') {
        throw createStateError(state);
      }
      await waitForDelay(connectDelayMs);
      if (signal?.aborted) {
        throw new BluetoothError('cancelled', `Connection to ${peripheralId} aborted by signal`);
      }
      const meter = meters.find(({ peripheral }) => peripheral.id === peripheralId);
      if (meter === undefined) {
        throw new BluetoothError('connection_failed', `Peripheral ${peripheralId} is not in range`);
      }
      const handle = Symbol('connection');
      openHandles.add(handle);
      const onClose = () => openHandles.delete(handle);
      return createFakeConnection(meter, { frameDelayMs, signal, onClose });
    },

    setState(nextState) {
      state = nextState;
      stateListeners.forEach((listener) => listener(nextState));
    },

    setMeters(nextMeters) {
      meters = nextMeters;
    },

    countOpenHandles: () => openHandles.size,
  };
}
