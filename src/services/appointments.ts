import { sendRequest } from './apiClient';
import type { QueryParams } from './types';

export function fetchAppointments(query: QueryParams<'get', '/appointments'>, signal: AbortSignal) {
  return sendRequest('get', '/appointments', { query, signal });
}

export function bookSlot(slotId: string) {
  return sendRequest('post', '/appointments', { body: { slot_id: slotId } });
}

export function undoBooking(id: string) {
  return sendRequest('delete', '/appointments/{id}', { path: { id } });
}
