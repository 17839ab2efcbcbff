import { colors, type Tone } from '../../constants/theme';
import type { Flag, ReadingKind } from '../../services/schema.generated';
import type { IconName } from '../common/Icon';

export const KIND_ICONS: Record<ReadingKind, IconName> = { glucose: 'water', bp: 'heart' };

export const FLAG_APPEARANCE: Record<Flag, { tone: Tone; icon: IconName; chartColor: string }> = {
  low: { tone: 'violet', icon: 'arrow-down', chartColor: colors.chartLow },
  normal: { tone: 'success', icon: 'checkmark', chartColor: colors.chartNormal },
  high: { tone: 'warning', icon: 'arrow-up', chartColor: colors.chartHigh },
  very_high: { tone: 'danger', icon: 'warning', chartColor: colors.chartVeryHigh },
};
