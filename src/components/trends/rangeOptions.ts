import { t } from 'i18next';
import { trendRangeValues, type TrendRange } from '../../services/schema.generated';
import type { Option } from '../common/option';

export function listRangeOptions(): Option<TrendRange>[] {
  return trendRangeValues.map((value) => ({ value, label: t(`trends.ranges.${value}`) }));
}
