import type { Context } from '../../src/dependencies.js';
import type { UserContext } from '../../src/http/route.js';
import type { UserChanges } from '../../src/modules/users/schemas.js';
import { findOrCreateUser, updateAccount } from '../../src/modules/users/service.js';

/** Creates an account and returns a context that acts as its user. */
export async function seedUser(
  context: Context,
  email: string,
  profile: UserChanges,
): Promise<UserContext> {
  const user = await findOrCreateUser(context, email);
  return { ...context, user: await updateAccount({ ...context, user }, profile) };
}
