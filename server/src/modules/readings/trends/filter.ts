import { subHours } from 'date-fns';
import { and, eq, gte, inArray } from 'drizzle-orm';
import { readings, type ReadingKind } from '../tables.js';
import type { TrendRange } from './schemas.js';

export interface ReadingFilter {
  ownerIds: string[];
  kind: ReadingKind;
  /** Undefined selects the whole history. */
  startsAt: Date | undefined;
}

const DAY_COUNT_BY_RANGE = { '7d': 7, '30d': 30, '90d': 90 };

/** A range counts back from `now`, so that viewers in all time zones get the same readings. */
export function getRangeStart(range: TrendRange, now: Date): Date | undefined {
  return range === 'all' ? undefined : subHours(now, DAY_COUNT_BY_RANGE[range] * 24);
}

export function buildFilterCondition({ ownerIds, kind, startsAt }: ReadingFilter) {
  return and(
    inArray(readings.owner_id, ownerIds),
    eq(readings.kind, kind),
    startsAt && gte(readings.measured_at, startsAt),
  );
}
