import { Platform } from 'react-native';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import {
  BluetoothError,
  hasErrorCode,
  type BluetoothConnection,
  type Characteristic,
} from '../bluetooth';
import { convertError, runOperation } from './bluetoothErrors';

const CONNECT_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 15_000;
const DISCONNECT_TIMEOUT_MS = 2_000;
/** Any read or write can start bonding, which gives the user 30 s to enter a passkey. */
const OPERATION_TIMEOUT_MS = 35_000;
const MAX_CONNECT_ATTEMPTS = 3;

export async function openConnection(
  manager: BleManager,
  peripheralId: string,
  signal?: AbortSignal,
): Promise<BluetoothConnection> {
  let lastError: unknown;
  for (let attempt = 1; attempt <= MAX_CONNECT_ATTEMPTS; attempt++) {
    try {
      await runOperation(() => manager.connectToDevice(peripheralId), CONNECT_TIMEOUT_MS, signal);
      const characteristics = await runOperation(
        () => discoverCharacteristics(manager, peripheralId),
        DISCOVERY_TIMEOUT_MS,
        signal,
      );
      return new NativeConnection(manager, peripheralId, characteristics, signal);
    } catch (error) {
      // A connection request stays pending on iOS until it is cancelled.
      await closeLink(manager, peripheralId);
      if (!hasErrorCode(error, 'timeout', 'connection_failed', 'disconnected')) {
        throw error;
      }
      lastError = error;
      // Android's GATT status 133 is often transient; a timeout means that the peripheral is absent.
      if (hasErrorCode(error, 'timeout')) {
        break;
      }
    }
  }
  throw new BluetoothError('connection_failed', `Cannot connect to peripheral ${peripheralId}`, {
    cause: lastError,
  });
}

async function discoverCharacteristics(
  manager: BleManager,
  peripheralId: string,
): Promise<Characteristic[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
  const services = await manager.servicesForDevice(peripheralId);
  const characteristics = await Promise.all(
    services.map((service) => manager.characteristicsForDevice(peripheralId, service.uuid)),
  );
  return characteristics.flat().map(({ serviceUUID, uuid }) => ({
    serviceUuid: serviceUUID.toLowerCase(),
    uuid: uuid.toLowerCase(),
  }));
}

async function closeLink(manager: BleManager, peripheralId: string): Promise<void> {
  try {
    await runOperation(() => manager.cancelDeviceConnection(peripheralId), DISCONNECT_TIMEOUT_MS);
  } catch {
    // The library rejects when the link is already closed.
  }
}

class NativeConnection implements BluetoothConnection {
  private readonly subscriptions: Subscription[] = [];
  private readonly errorListeners = new Set<(error: BluetoothError) => void>();
  private readonly pendingOperations = new AbortController();
  private closeReason: BluetoothError | null = null;
  private linkClosure: Promise<void> | undefined;

  constructor(
    private readonly manager: BleManager,
    private readonly peripheralId: string,
    private readonly characteristics: Characteristic[],
    signal?: AbortSignal,
  ) {
    const handleAbort = () => this.close('cancelled');
    signal?.addEventListener('abort', handleAbort);
    this.subscriptions.push(
      { remove: () => signal?.removeEventListener('abort', handleAbort) },
      manager.onDeviceDisconnected(peripheralId, () => this.close('disconnected')),
    );
  }

  hasCharacteristic({ serviceUuid, uuid }: Characteristic): boolean {
    return this.characteristics.some(
      (candidate) => candidate.serviceUuid === serviceUuid && candidate.uuid === uuid,
    );
  }

  async read({ serviceUuid, uuid }: Characteristic): Promise<Uint8Array> {
    const { value } = await this.runRequest(() =>
      this.manager.readCharacteristicForDevice(this.peripheralId, serviceUuid, uuid),
    );
    return decodeBase64(value ?? '');
  }

  async write({ serviceUuid, uuid }: Characteristic, value: Uint8Array): Promise<void> {
    await this.runRequest(() =>
      this.manager.writeCharacteristicWithResponseForDevice(
        this.peripheralId,
        serviceUuid,
        uuid,
        encodeBase64(value),
      ),
    );
  }

  subscribe(
    { serviceUuid, uuid }: Characteristic,
    onValue: (value: Uint8Array) => void,
    onError: (error: BluetoothError) => void,
  ): void {
    if (this.closeReason !== null) {
      onError(this.closeReason);
      return;
    }
    const startMonitor = (canRetry: boolean) => {
      const subscription = this.manager.monitorCharacteristicForDevice(
        this.peripheralId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          // Removing a monitor calls its listener with a cancellation error.
          if (this.closeReason !== null) {
            return;
          }
          if (error === null) {
            onValue(decodeBase64(characteristic?.value ?? ''));
          } else if (canRetry && needsRetryAfterBonding(error)) {
            startMonitor(false);
          } else {
            onError(convertError(error));
          }
        },
      );
      this.subscriptions.push(subscription);
    };
    this.errorListeners.add(onError);
    startMonitor(true);
  }

  async disconnect(): Promise<void> {
    this.errorListeners.clear();
    this.close('disconnected');
    await this.linkClosure;
  }

  private async runRequest<Result>(
    request: () => Promise<Result>,
    canRetry = true,
  ): Promise<Result> {
    try {
      return await runOperation(request, OPERATION_TIMEOUT_MS, this.pendingOperations.signal);
    } catch (error) {
      if (canRetry && needsRetryAfterBonding(error)) {
        return this.runRequest(request, false);
      }
      throw this.closeReason ?? error;
    }
  }

  private close(code: 'cancelled' | 'disconnected'): void {
    if (this.closeReason !== null) {
      return;
    }
    const reason = new BluetoothError(code, `Connection to ${this.peripheralId} closed: ${code}`);
    this.closeReason = reason;
    this.pendingOperations.abort();
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.linkClosure = closeLink(this.manager, this.peripheralId);
    this.errorListeners.forEach((listener) => listener(reason));
  }
}

/** Android bonds when an operation needs encryption, but does not repeat that operation. */
function needsRetryAfterBonding(error: unknown): boolean {
  return Platform.OS === 'android' && convertError(error).code === 'bonding_failed';
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
