import { sendRequest } from './apiClient';
import type { QueryParams } from './types';

export function searchDoctors(query: QueryParams<'get', '/doctors'>, signal: AbortSignal) {
  return sendRequest('get', '/doctors', { query, signal });
}

export function fetchDoctor(id: string, signal: AbortSignal) {
  return sendRequest('get', '/doctors/{id}', { path: { id }, signal });
}

export function fetchFreeSlots(id: string, signal: AbortSignal) {
  return sendRequest('get', '/doctors/{id}/slots', { path: { id }, signal });
}

export function fetchReviews(id: string, page: number, signal: AbortSignal) {
  return sendRequest('get', '/doctors/{id}/reviews', { path: { id }, query: { page }, signal });
}
