import { desc, eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import type { UserContext } from '../../http/route.js';
import { getVisibleDoctor } from '../doctors/service.js';
import { users } from '../users/tables.js';
import { formatAuthorName } from './author-name.js';
import { ratings, type Rating } from './tables.js';

const PAGE_SIZE = 20;

export function selectReviews(db: Executor, doctorId: string) {
  return db
    .select({ rating: ratings, patientName: users.name })
    .from(ratings)
    .leftJoin(users, eq(users.id, ratings.patient_id))
    .where(eq(ratings.doctor_id, doctorId))
    .orderBy(desc(ratings.created_at), desc(ratings.id));
}

export function serializeReview(row: { rating: Rating; patientName: string | null }) {
  return { ...row.rating, author_name: formatAuthorName(row.patientName) };
}

/** `page` starts at 1. */
export async function listReviews(context: UserContext, doctorId: string, page: number) {
  const doctor = await getVisibleDoctor(context, doctorId);
  const rows = await selectReviews(context.db, doctorId)
    .offset((page - 1) * PAGE_SIZE)
    .limit(PAGE_SIZE);

  return {
    items: rows.map(serializeReview),
    next_page: page * PAGE_SIZE < doctor.rating_count ? page + 1 : null,
  };
}
