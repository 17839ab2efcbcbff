import { useTranslation } from 'react-i18next';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Stars } from '../reviews/Stars';
import { AppointmentCard } from './AppointmentCard';
import type { AppointmentProps } from './appointmentProps';
import { PatientActions } from './PatientActions';

export function PatientAppointmentCard({ appointment, now }: AppointmentProps) {
  const { cancel_reason, rating } = appointment;
  const { t } = useTranslation();

  return (
    <AppointmentCard appointment={appointment} now={now}>
      {cancel_reason !== null && <IconText icon="chatbubble-outline">{cancel_reason}</IconText>}
      {rating && (
        <Row canWrap>
          <Text variant="caption" color="secondaryText">
            {t('appointments.rating.own')}
          </Text>
          <Stars value={rating.stars} />
        </Row>
      )}
      <PatientActions appointment={appointment} now={now} />
    </AppointmentCard>
  );
}
