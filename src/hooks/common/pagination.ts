import type { InfiniteData } from '@tanstack/react-query';

export const FIRST_CURSOR = undefined as string | undefined;

/** Joins the loaded pages. An item whose position changed between requests is listed once. */
export function selectItems<Item extends { id: string }>(
  data: InfiniteData<{ items: Item[] }>,
): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
