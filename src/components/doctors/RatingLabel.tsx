import { useTranslation } from 'react-i18next';
import type { DoctorSummary } from '../../services/schema.generated';
import { formatNumber } from '../../utils/format/numbers';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function RatingLabel({ doctor }: { doctor: DoctorSummary }) {
  const { t } = useTranslation();

  if (doctor.rating_avg === null) {
    return <Badge label={t('doctor.new')} tone="success" />;
  }
  const average = formatNumber(doctor.rating_avg, 1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('doctor.rating', { average, count: doctor.rating_count })}
    >
      <Icon name="star" size={15} color="star" />
      <Text variant="label">{average}</Text>
      <Text variant="caption" color="secondaryText">
        ({formatNumber(doctor.rating_count)})
      </Text>
    </Row>
  );
}
