import { sendRequest } from './apiClient';
import type { DeviceInput } from './schema.generated';

// Each request takes the owner's token, because another user may sign in while it is queued.

export async function fetchDevices(token: string) {
  return (await sendRequest('get', '/devices', { token })).items;
}

export function saveDevice({ id, ...body }: DeviceInput & { id: string }, token: string) {
  return sendRequest('put', '/devices/{id}', { path: { id }, body, token });
}

export function unpairDevice(id: string, token: string) {
  return sendRequest('delete', '/devices/{id}', { path: { id }, token });
}
