import { t } from 'i18next';
import type { ReadingKind } from '../../services/schema.generated';
import type { Option } from '../common/option';

export function listKindOptions(kinds: readonly ReadingKind[]): Option<ReadingKind>[] {
  return kinds.map((value) => ({ value, label: t(`readings.kinds.${value}`) }));
}
