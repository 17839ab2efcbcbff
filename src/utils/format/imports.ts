import type { Import } from '../../services/schema.generated';
import { formatDate } from './dates';

/** Returns "Mar 4, 2025 – Mar 14, 2025", or one date if both are equal. */
export function formatImportDates(totals: Pick<Import, 'first_date' | 'last_date'>): string {
  return [...new Set([totals.first_date, totals.last_date])]
    .filter((date) => date !== null)
    .map((date) => formatDate(date, 'monthDayYear'))
    .join(' – ');
}
