import type { Characteristic, Peripheral } from '../../src/adapters/bluetooth';

/** What a meter sends: a notification, or the end of the link. */
export type MeterEvent = { characteristic: Characteristic; value: Uint8Array } | 'disconnect';

/** The peripheral's side of a connection. Handlers return the events to send in response. */
export interface SimulatedMeter {
  peripheral: Peripheral;
  characteristics: Characteristic[];
  handleRead?: (characteristic: Characteristic) => Uint8Array;
  handleWrite?: (value: Uint8Array) => MeterEvent[];
  handleSubscribe?: () => MeterEvent[];
}

export function createPeripheral(
  name: string,
  serialNumber: string,
  { serviceUuid }: Characteristic,
): Peripheral {
  return { id: `simulated-${serialNumber}`, name, serviceUuids: [serviceUuid] };
}

export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}
