import {
  BluetoothError,
  type BluetoothConnection,
  type Characteristic,
} from '../../src/adapters/bluetooth';
import type { MeterEvent, SimulatedMeter } from './SimulatedMeter';

interface Subscriber {
  onValue: (value: Uint8Array) => void;
  onError: (error: BluetoothError) => void;
}

/** A delay of 0 uses no timer, so it also elapses under Jest's fake timers. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

export function createFakeConnection(
  meter: SimulatedMeter,
  options: { frameDelayMs: number; signal?: AbortSignal; onClose: () => void },
): BluetoothConnection {
  const { frameDelayMs, signal, onClose } = options;
  const subscribers = new Map<Characteristic, Subscriber>();
  let closeReason: BluetoothError | null = null;
  const handleAbort = () => closeConnection('cancelled');
  signal?.addEventListener('abort', handleAbort);

  function closeConnection(code: 'cancelled' | 'disconnected') {
    if (closeReason !== null) {
      return;
    }
    const reason = new BluetoothError(code, `Connection to ${meter.peripheral.id} closed: ${code}`);
    closeReason = reason;
    signal?.removeEventListener('abort', handleAbort);
    subscribers.forEach(({ onError }) => onError(reason));
    subscribers.clear();
    onClose();
  }

  async function sendEvents(events: MeterEvent[] = []) {
    for (const event of events) {
      await waitForDelay(frameDelayMs);
      if (closeReason !== null) {
        return;
      }
      if (event === 'disconnect') {
        closeConnection('disconnected');
      } else {
        subscribers.get(event.characteristic)?.onValue(event.value);
      }
    }
  }

  const assertOpen = () => (closeReason === null ? Promise.resolve() : Promise.reject(closeReason));

  return {
    hasCharacteristic: (characteristic) => meter.characteristics.includes(characteristic),

    async read(characteristic) {
      await assertOpen();
      return meter.handleRead?.(characteristic) ?? new Uint8Array();
    },

    async write(_characteristic, value) {
      await assertOpen();
      void sendEvents(meter.handleWrite?.(value));
    },

    subscribe(characteristic, onValue, onError) {
      if (closeReason !== null) {
        onError(closeReason);
        return;
      }
      subscribers.set(characteristic, { onValue, onError });
      void sendEvents(meter.handleSubscribe?.());
    },

    disconnect() {
      subscribers.clear();
      closeConnection('disconnected');
      return Promise.resolve();
    },
  };
}
