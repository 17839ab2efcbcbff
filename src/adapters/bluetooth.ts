/** `denied` means that the permission was refused or revoked. */
export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export type BluetoothErrorCode =
  | 'permission_denied'
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  /** Android 11 and older scan only while location services are on. */
  | 'location_off'
  | 'connection_failed'
  /** The peripheral requires a bond that is missing, refused or stale. */
  | 'bonding_failed'
  | 'disconnected'
  | 'timeout'
  | 'cancelled'
  | 'invalid_frame'
  | 'unsupported_model'
  | 'operation_failed';

export class BluetoothError extends Error {
  override readonly name = 'BluetoothError';
  readonly code: BluetoothErrorCode;

  constructor(code: BluetoothErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: BluetoothErrorCode[]): boolean {
  return error instanceof BluetoothError && codes.includes(error.code);
}

export function getErrorCode(error: unknown): BluetoothErrorCode {
  return error instanceof BluetoothError ? error.code : 'operation_failed';
}

const ERROR_CODES_BY_STATE = {
  off: 'bluetooth_off',
  denied: 'permission_denied',
  unsupported: 'bluetooth_unsupported',
} as const;

export function createStateError(state: Exclude<BluetoothState, 'on'>): BluetoothError {
  return new BluetoothError(ERROR_CODES_BY_STATE[state], `Bluetooth state is ${state}`);
}

export interface Peripheral {
  /** A MAC address on Android; on iOS, a UUID that differs between phones. */
  id: string;
  name: string;
  /** Advertised services, which can be fewer than those found after connecting. */
  serviceUuids: string[];
}

/** UUIDs are in lowercase 128-bit form throughout this interface. */
export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

export type Unsubscribe = () => void;

export interface BluetoothConnection {
  hasCharacteristic(characteristic: Characteristic): boolean;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  write(characteristic: Characteristic, value: Uint8Array): Promise<void>;
  /**
   * Enables notifications or indications until the connection closes. A dropped link reaches
   * `onError` with the code `disconnected`.
   */
  subscribe(
    characteristic: Characteristic,
    onValue: (value: Uint8Array) => void,
    onError: (error: BluetoothError) => void,
  ): void;
  /** Removes all subscriptions and closes the link. Idempotent, and never rejects. */
  disconnect(): Promise<void>;
}

/** A Bluetooth Low Energy central. Every failure is a `BluetoothError`. */
export interface BluetoothTransport {
  /** Shows the system prompt where one is still possible, and resolves to the state after it. */
  requestPermission(): Promise<BluetoothState>;
  /**
   * Reports state changes, including a permission granted in the system settings. Call it after
   * `requestPermission`, because on iOS any use of Bluetooth shows the prompt.
   */
  subscribeToState(onState: (state: BluetoothState) => void): Unsubscribe;
  /** Reports named peripherals, possibly repeatedly, until unsubscribed. */
  scan(
    onPeripheral: (peripheral: Peripheral) => void,
    onError: (error: BluetoothError) => void,
  ): Unsubscribe;
  /**
   * Connects and discovers services. `signal` cancels the attempt or closes the open connection,
   * whose operations and subscriptions then fail with the code `cancelled`.
   */
  connect(peripheralId: string, signal?: AbortSignal): Promise<BluetoothConnection>;
}
