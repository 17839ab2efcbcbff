import type { Coordinates } from '../utils/geography';
import { sendRequest } from './apiClient';

export function searchTowns(text: string, signal: AbortSignal) {
  return sendRequest('get', '/towns', { query: { q: text }, signal });
}

export function fetchTimeZone({ lat, lng }: Coordinates, signal: AbortSignal) {
  return sendRequest('get', '/time-zone', { query: { lat, lng }, signal });
}
