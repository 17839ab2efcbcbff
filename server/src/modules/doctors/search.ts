import { and, arrayOverlaps, desc, eq, lte, or, sql, type SQL } from 'drizzle-orm';
import { memoize, range } from 'es-toolkit';
import { z } from 'zod';
import type { Executor } from '../../db/client.js';
import {
  buildOptionalCondition,
  definePageStatement,
  defineParameter,
} from '../../db/statements.js';
import type { Context } from '../../dependencies.js';
import { createPage, createSinglePage, decodeCursor } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { createQueryKeys, splitWords } from '../../utils/search-keys.js';
import { buildSlotTimeCondition, getSlotTimeValues, selectFreeSlots } from '../slots/free-slots.js';
import { users } from '../users/tables.js';
import { distanceKm, getDistanceValues, isWithinRadius } from './distance.js';
import type { DoctorSearch } from './schemas.js';
import { doctorSummaryColumns } from './service.js';
import { findSpecialties } from './specialties.js';
import { doctorProfiles } from './tables.js';

const PAGE_SIZE = 20;
const STOP_WORDS = new Set(['dr', 'doctor', 'doctors', 'specialist', 'and']);

const sortKeySchema = z.tuple([z.number(), z.number(), idSchema]);

const getSearchStatement = memoize((wordCount: number) =>
  definePageStatement((db) => selectDoctors(db, wordCount)),
);

export async function searchDoctors({ db, now }: Context, search: DoctorSearch) {
  const { lat, lng, q = '', cursor } = search;
  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const [lastScore, lastDistanceKm, lastId] = cursor ? decodeCursor(cursor, sortKeySchema) : [];
  const allWords = splitWords(q);
  if (q !== '' && allWords.length === 0) {
    return createSinglePage([]);
  }
  const words = allWords.filter((word) => !STOP_WORDS.has(word));

  const rows = await getSearchStatement(words.length).execute(db, {
    now,
    specialty: search.specialty,
    lastScore,
    lastDistanceKm,
    lastId,
    ...getDistanceValues(origin, search.radius_km),
    ...getSlotTimeValues(search.date, search.time_of_day),
    ...getWordValues(words),
  });
  const items = rows.map((row) => {
    const { slot_id, starts_at, ends_at, status } = row;
    return { next_slot: { id: slot_id, starts_at, ends_at, status }, ...row };
  });
  return createPage(items, PAGE_SIZE, (item) => [item.rank_score, item.distance_km ?? 0, item.id]);
}

function selectDoctors(db: Executor, wordCount: number) {
  const candidates = selectCandidates(db, wordCount).as('candidates');
  const nextSlot = selectFreeSlots(db, {
    doctorId: candidates.user_id,
    timeZone: candidates.time_zone,
    condition: buildSlotTimeCondition(candidates.time_zone),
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

  return db
    .select({
      ...doctorSummaryColumns,
      id: sql<string>`${doctorProfiles.user_id}`.as('id'),
      rank_score: matches.candidates.rank_score,
      distance_km: matches.candidates.distance_km,
      slot_id: sql<string>`${matches.next_slot.id}`.as('slot_id'),
      starts_at: matches.next_slot.starts_at,
      ends_at: matches.next_slot.ends_at,
      status: matches.next_slot.status,
    })
    .from(matches)
    .innerJoin(doctorProfiles, eq(doctorProfiles.user_id, matches.candidates.user_id))
    .innerJoin(users, eq(users.id, doctorProfiles.user_id))
    .orderBy((row) => [desc(row.rank_score), row.distance_km, doctorProfiles.user_id]);
}

/**
 * Ordering the candidates lets PostgreSQL stop probing for slots once the page is full. It considers
 * reading a subquery incrementally, in the order of the rank index, only if the subquery has a LIMIT.
 */
function selectCandidates(db: Executor, wordCount: number) {
  const specialty = defineParameter('specialty', 'specialty');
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
        buildOptionalCondition(specialty, eq(doctorProfiles.specialty, specialty)),
        isWithinRadius,
        ...range(wordCount).map(buildWordCondition),
        buildRankCursorCondition(),
      ),
    )
    .orderBy((row) => [desc(row.rank_score), row.distance_km, row.user_id])
    .limit(Number.MAX_SAFE_INTEGER);
}

/** Each word must match the doctor's name or specialty. */
function buildWordCondition(index: number): SQL | undefined {
  return or(
    arrayOverlaps(doctorProfiles.search_keys, sql.placeholder(`keys${index}`)),
    sql`${doctorProfiles.specialty} = any(${sql.placeholder(`specialties${index}`)})`,
  );
}

function getWordValues(words: string[]) {
  const values: Record<string, string[]> = {};
  for (const [index, word] of words.entries()) {
    values[`keys${index}`] = createQueryKeys(word);
    values[`specialties${index}`] = findSpecialties(word);
  }
  return values;
}

function buildRankCursorCondition(): SQL {
  const { rank_score, user_id } = doctorProfiles;
  const lastScore = defineParameter('lastScore', 'float8');
  const lastSortKey = sql`(-${lastScore}, ${sql.placeholder('lastDistanceKm')}, ${sql.placeholder('lastId')})`;
  return buildOptionalCondition(
    lastScore,
    and(
      // Redundant, but starts the index scan at the cursor.
      lte(rank_score, lastScore),
      sql`(-${rank_score}, coalesce(${distanceKm}, 0), ${user_id}) > ${lastSortKey}`,
    ),
  );
}
