import { t } from 'i18next';
import type {
  ReadingKind,
  ReadingStatistics,
  TrendBucket,
  TrendRange,
} from '../../services/schema.generated';
import type { GlucoseUnits } from '../readingRules';
import { formatDate, formatRelativeDate } from './dates';
import { formatNumber } from './numbers';
import { formatReadingCount, formatValue, formatValueWithUnit } from './readings';

export function formatBucketDates({ start_date, end_date }: TrendBucket): string {
  return start_date === end_date
    ? formatRelativeDate(start_date)
    : `${formatDate(start_date, 'monthDay')} – ${formatDate(end_date, 'monthDayYear')}`;
}

export function formatChartSummary(
  kind: ReadingKind,
  range: TrendRange,
  statistics: ReadingStatistics,
  units: GlucoseUnits,
): string {
  return t('trends.summary', {
    kind: t(`readings.kinds.${kind}`),
    period: t(`trends.periods.${range}`),
    readings: formatReadingCount(statistics.reading_count),
    mean: formatValueWithUnit(statistics.mean, units),
    min: formatValue(statistics.min, units),
    max: formatValue(statistics.max, units),
  });
}

/** Rounds to 0% or 100% only when none or all of the readings are normal. */
export function formatNormalShare({ flag_counts, reading_count }: ReadingStatistics): string {
  const share = flag_counts.normal / reading_count;
  const percentage = Number.isInteger(share) ? share * 100 : Math.min(Math.max(share * 100, 1), 99);
  return t('trends.percent', { value: formatNumber(percentage) });
}
