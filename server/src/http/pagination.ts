import { lt, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { createInputError } from './errors.js';
import { idSchema, instantInputSchema } from './schemas.js';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const cursorSchema = z.string().max(500).optional();

export const pageQuerySchema = z.object({ cursor: cursorSchema });

/** The sort key of a list that is ordered by an instant, then by id. */
export const instantSortKeySchema = z.tuple([instantInputSchema, idSchema]);

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

/** Wraps a list that is short enough to return in full. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

/** `rows` must be queried with a limit of `pageSize + 1`; the extra row signals a next page. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (lastItem === undefined || rows.length <= pageSize) {
    return createSinglePage(items);
  }
  const cursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, next_cursor: cursor };
}

/** Returns the sort key that `createPage` encoded in `cursor`. */
export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInputError({ cursor: 'Reload the list' });
  }
}

/** Matches the rows after `cursor`. Pass `gt` as `isAfter` for a list in ascending order. */
export function buildCursorCondition(
  [instant, id]: [Column, Column],
  cursor: string | undefined,
  isAfter = lt,
): SQL | undefined {
  return cursor
    ? isAfter(sql`(${instant}, ${id})`, decodeCursor(cursor, instantSortKeySchema))
    : undefined;
}
