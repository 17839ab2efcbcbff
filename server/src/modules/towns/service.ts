import lookUpTimeZone from '@photostructure/tz-lookup';
import { and, arrayOverlaps, desc, like, or } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { createQueryKeys, splitWords } from '../../utils/search-keys.js';
import { towns } from './tables.js';

const MAX_RESULT_COUNT = 10;

/** The first word must match the town's name; further words may also match its region or country. */
export async function searchTowns(db: Executor, text: string) {
  const words = splitWords(text);
  const [firstWord, ...otherWords] = words;
  if (firstWord === undefined) {
    return [];
  }
  const matchName = (word: string) => arrayOverlaps(towns.search_keys, createQueryKeys(word));
  const matchLabel = (word: string) => like(towns.search_label, `% ${word}%`);

  const rows = await db
    .select()
    .from(towns)
    .where(
      and(matchName(firstWord), ...otherWords.map((word) => or(matchName(word), matchLabel(word)))),
    )
    .orderBy(
      // Without the first two keys, larger towns with similar names would hide a small town.
      desc(like(towns.search_label, ` ${words.join(' ')}%`)),
      desc(matchLabel(firstWord)),
      desc(towns.population),
    )
    .limit(MAX_RESULT_COUNT);
  return rows.map((town) => ({ ...town, time_zone: lookUpTimeZone(town.lat, town.lng) }));
}
