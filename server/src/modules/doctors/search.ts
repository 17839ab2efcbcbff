import { and, arrayOverlaps, desc, eq, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/client.js';
import type { Context } from '../../dependencies.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { createQueryKeys, splitWords } from '../../utils/search-keys.js';
import { selectFreeSlots } from '../slots/free-slots.js';
import { users } from '../users/tables.js';
import { buildDistanceExpression, buildRadiusCondition } from './distance.js';
import type { DoctorSearch } from './schemas.js';
import { doctorSummaryColumns } from './service.js';
import { findSpecialties } from './specialties.js';
import { doctorProfiles } from './tables.js';

const PAGE_SIZE = 20;
const STOP_WORDS = new Set(['dr', 'doctor', 'doctors', 'specialist', 'and']);

const sortKeySchema = z.tuple([z.number(), z.number(), idSchema]);

export async function searchDoctors({ db, now }: Context, search: DoctorSearch) {
  const candidates = selectCandidates(db, search).as('candidates');
  const nextSlot = selectFreeSlots(db, {
    doctorId: candidates.user_id,
    timeZone: candidates.time_zone,
    now,
    date: search.date,
    timeOfDay: search.time_of_day,
  })
    .limit(1)
    .as('next_slot');

  // Display columns are joined after the limit, so that they are read for one page only.
  const matches = db
    .select()
    .from(candidates)
    .crossJoinLateral(nextSlot)
    .orderBy(desc(candidates.rank_score), sql`distance_km`, candidates.user_id)
    .limit(PAGE_SIZE + 1)
    .as('matches');

  const rows = await db
    .select({
      ...doctorSummaryColumns,
      rank_score: matches.candidates.rank_score,
      distance_km: matches.candidates.distance_km,
      next_slot: matches.next_slot,
    })
    .from(matches)
    .innerJoin(doctorProfiles, eq(doctorProfiles.user_id, matches.candidates.user_id))
    .innerJoin(users, eq(users.id, doctorProfiles.user_id))
    .orderBy((row) => [desc(row.rank_score), row.distance_km, row.id]);

  return createPage(rows, PAGE_SIZE, (row) => [row.rank_score, row.distance_km ?? 0, row.id]);
}

/** Ordering the candidates lets PostgreSQL stop probing for slots once the page is full. */
function selectCandidates(db: Executor, search: DoctorSearch) {
  const { lat, lng, radius_km, specialty, q, cursor } = search;
  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const distanceKm: SQL<number | null> = origin
    ? buildDistanceExpression(origin)
    : sql`null::float8`;

  return db
    .select({
      user_id: doctorProfiles.user_id,
      time_zone: doctorProfiles.time_zone,
      rank_score: doctorProfiles.rank_score,
      distance_km: distanceKm.as('distance_km'),
    })
    .from(doctorProfiles)
    .where(
      and(
        sql`${doctorProfiles.verified}`,
        specialty ? eq(doctorProfiles.specialty, specialty) : undefined,
        origin && radius_km ? buildRadiusCondition(origin, radius_km) : undefined,
        q ? buildTextCondition(q) : undefined,
        cursor ? buildCursorCondition(cursor, distanceKm) : undefined,
      ),
    )
    .orderBy((row) => [desc(row.rank_score), row.distance_km, row.user_id]);
}

/** Each word must match the doctor's name or specialty. */
function buildTextCondition(text: string): SQL | undefined {
  const words = splitWords(text);
  if (words.length === 0) {
    return sql`false`;
  }
  const matchWord = (word: string) =>
    or(
      arrayOverlaps(doctorProfiles.search_keys, createQueryKeys(word)),
      inArray(doctorProfiles.specialty, findSpecialties(word)),
    );
  return and(...words.filter((word) => !STOP_WORDS.has(word)).map(matchWord));
}

function buildCursorCondition(cursor: string, distanceKm: SQL): SQL | undefined {
  const [lastScore, lastDistanceKm, lastId] = decodeCursor(cursor, sortKeySchema);
  const { rank_score, user_id } = doctorProfiles;
  return and(
    // Redundant, but starts the index scan at the cursor.
    lte(rank_score, lastScore),
    sql`(-${rank_score}, coalesce(${distanceKm}, 0), ${user_id}) > (${-lastScore}, ${lastDistanceKm}, ${lastId})`,
  );
}
