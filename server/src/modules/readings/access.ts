import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { authorizeGrantee, getScopeKinds, recordView } from '../sharing/access.js';
import { readingKindEnum, type ReadingKind } from './tables.js';

/**
 * Returns the kinds of the patient's readings that the caller may read, narrowed to `requestedKind`
 * if given. Throws 403 if none remains, also for an unknown `patientId`.
 */
export async function authorizeReadingKinds(
  context: UserContext,
  patientId: string,
  requestedKind?: ReadingKind,
): Promise<ReadingKind[]> {
  if (context.user.id === patientId) {
    return narrowKinds(readingKindEnum.enumValues, requestedKind);
  }
  const { grant } = await authorizeGrantee(context, patientId);
  const kinds = narrowKinds(getScopeKinds(grant.scope), requestedKind);
  await recordView(context, grant);
  return kinds;
}

function narrowKinds(allowedKinds: ReadingKind[], requestedKind?: ReadingKind): ReadingKind[] {
  if (requestedKind === undefined) {
    return allowedKinds;
  }
  if (!allowedKinds.includes(requestedKind)) {
    throw new ApiError('forbidden', `kind ${requestedKind} is outside the scope of the grant`);
  }
  return [requestedKind];
}
