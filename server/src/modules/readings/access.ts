import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { readingKindEnum, type ReadingKind } from './tables.js';

/**
 * Returns the kinds of the patient's readings that the caller may read, narrowed to `requestedKind`
 * if given. Throws 403 if none remains, also for an unknown `patientId`.
 */
export function authorizeReadingKinds(
  { user }: UserContext,
  patientId: string,
  requestedKind?: ReadingKind,
): ReadingKind[] {
  if (user.id !== patientId) {
    throw new ApiError('forbidden', `No access to the readings of patient ${patientId}`);
  }
  return requestedKind === undefined ? readingKindEnum.enumValues : [requestedKind];
}
