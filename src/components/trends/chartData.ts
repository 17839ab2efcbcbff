import { colors } from '../../constants/theme';
import type {
  Flag,
  FlaggedValues,
  ReadingKind,
  TrendBucket,
  TrendPoint,
} from '../../services/schema.generated';
import { FLAG_THRESHOLDS, getFlag } from '../../utils/readingRules';

/** One position on the time axis: a reading, or the summary of one or more days. */
export type TrendItem = TrendPoint | TrendBucket;

/** Convert a time in milliseconds, and a value in mg/dL or mmHg, to canvas coordinates. */
export interface Scales {
  xScale: (time: number) => number;
  yScale: (value: number) => number;
}

export interface Series {
  name: 'glucose_mgdl' | 'systolic' | 'diastolic';
  color: string;
  normalRange: { low: number; high: number };
  /** The flag of this series' number alone, so that a chart marks the pressure that is off. */
  getFlag: (values: FlaggedValues) => Flag;
}

const { glucose, systolic, diastolic } = FLAG_THRESHOLDS;

export const SERIES_BY_KIND: Record<ReadingKind, Series[]> = {
  glucose: [
    {
      name: 'glucose_mgdl',
      color: colors.accent,
      normalRange: glucose,
      getFlag: (values) => values.flag,
    },
  ],
  bp: [
    {
      name: 'systolic',
      color: colors.link,
      normalRange: systolic,
      getFlag: (values) => getFlag({ ...values, diastolic: diastolic.low }),
    },
    {
      name: 'diastolic',
      color: colors.accent,
      normalRange: diastolic,
      getFlag: (values) => getFlag({ ...values, systolic: systolic.low }),
    },
  ],
};

/** The flag thresholds, continued with round values up to the limits. */
export const VALUE_TICKS: Record<ReadingKind, number[]> = {
  glucose: [glucose.low, glucose.high, glucose.veryHigh, 300, 400, 500, 600],
  bp: [40, diastolic.high, 100, systolic.high, 150, systolic.veryHigh, 220, 260],
};

export function isBucket(item: TrendItem): item is TrendBucket {
  return 'mean' in item;
}

export function getItemValues(item: TrendItem): FlaggedValues {
  return isBucket(item) ? item.mean : item;
}

export function getItemTime(item: TrendItem): number {
  return Date.parse(item.measured_at);
}

/** Returns the item with the smallest `getDistance`, or undefined if there is none. */
export function findNearestItem(
  items: TrendItem[],
  getDistance: (item: TrendItem) => number,
): TrendItem | undefined {
  const distances = items.map(getDistance);
  return items[distances.indexOf(Math.min(...distances))];
}
