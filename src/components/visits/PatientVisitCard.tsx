import { useTranslation } from 'react-i18next';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Stars } from '../reviews/Stars';
import { PatientActions } from './PatientActions';
import { VisitCard } from './VisitCard';
import type { VisitProps } from './visitProps';

export function PatientVisitCard({ appointment, now }: VisitProps) {
  const { cancel_reason, rating } = appointment;
  const { t } = useTranslation();

  return (
    <VisitCard appointment={appointment} now={now}>
      {cancel_reason !== null && <IconText icon="chatbubble-outline">{cancel_reason}</IconText>}
      {rating && (
        <Row canWrap>
          <Text variant="caption" color="secondaryText">
            {t('visits.rating.own')}
          </Text>
          <Stars value={rating.stars} />
        </Row>
      )}
      <PatientActions appointment={appointment} now={now} />
    </VisitCard>
  );
}
