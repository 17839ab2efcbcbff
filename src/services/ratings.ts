import { sendRequest } from './apiClient';
import type { RatingChanges, RatingInput } from './schema.generated';

export function createRating(body: RatingInput) {
  return sendRequest('post', '/ratings', { body });
}

export function updateRating(id: string, body: RatingChanges) {
  return sendRequest('patch', '/ratings/{id}', { path: { id }, body });
}

export function deleteRating(id: string) {
  return sendRequest('delete', '/ratings/{id}', { path: { id } });
}
