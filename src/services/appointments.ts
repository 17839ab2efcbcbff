import { sendRequest } from './apiClient';
import type { QueryParams } from './types';

export function fetchAppointments(query: QueryParams<'get', '/appointments'>, signal: AbortSignal) {
  return sendRequest('get', '/appointments', { query, signal });
}

export function fetchAppointment(id: string, signal: AbortSignal) {
  return sendRequest('get', '/appointments/{id}', { path: { id }, signal });
}

export function bookSlot(slotId: string) {
  return sendRequest('post', '/appointments', { body: { slot_id: slotId } });
}

export function undoBooking(id: string) {
  return sendRequest('delete', '/appointments/{id}', { path: { id } });
}

export function cancelAppointment(id: string, reason?: string) {
  return sendRequest('post', '/appointments/{id}/cancel', {
    path: { id },
    body: { cancel_reason: reason },
  });
}

export function rescheduleAppointment(id: string, slotId: string) {
  return sendRequest('post', '/appointments/{id}/reschedule', {
    path: { id },
    body: { slot_id: slotId },
  });
}

export function markCompleted(id: string) {
  return sendRequest('post', '/appointments/{id}/complete', { path: { id } });
}

export function markNoShow(id: string) {
  return sendRequest('post', '/appointments/{id}/no-show', { path: { id } });
}
