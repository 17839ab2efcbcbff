import { useTranslation } from 'react-i18next';
import type { Flag } from '../../services/schema.generated';
import { Badge } from '../common/Badge';
import { FLAG_APPEARANCE } from './readingAppearance';

export function FlagBadge({ flag }: { flag: Flag }) {
  const { t } = useTranslation();
  const { tone, icon } = FLAG_APPEARANCE[flag];
  return <Badge label={t(`readings.flags.${flag}`)} tone={tone} icon={icon} />;
}
