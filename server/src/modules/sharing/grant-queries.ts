import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { buildCursorCondition, createPage } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { doctorProfiles } from '../doctors/tables.js';
import { users } from '../users/tables.js';
import { isActiveGrant } from './access.js';
import type { GrantQuery } from './schemas.js';
import { grants } from './tables.js';

const PAGE_SIZE = 50;

const grantees = alias(users, 'grantees');

export function selectGrants(db: Executor) {
  return db
    .select({
      ...getTableColumns(grants),
      owner_name: users.name,
      grantee_name: grantees.name,
      grantee_photo_url: doctorProfiles.photo_url,
    })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.owner_id))
    .innerJoin(grantees, eq(grantees.id, grants.grantee_id))
    .leftJoin(doctorProfiles, eq(doctorProfiles.user_id, grants.grantee_id));
}

export type GrantWithNames = Awaited<ReturnType<typeof selectGrants>>[number];

export function getGrant(db: Executor, grantId: string): Promise<GrantWithNames> {
  return selectGrants(db).where(eq(grants.id, grantId)).then(getSingleRow);
}

export async function listGrants({ db, user }: UserContext, { direction, cursor }: GrantQuery) {
  const { id, owner_id, grantee_id, created_at } = grants;
  const callerColumn = direction === 'outgoing' ? owner_id : grantee_id;
  const cursorCondition = buildCursorCondition([created_at, id], cursor);
  const rows = await selectGrants(db)
    .where(and(eq(callerColumn, user.id), isActiveGrant, cursorCondition))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, (row) => [row.created_at, row.id]);
}
