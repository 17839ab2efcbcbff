import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appointment } from '../../services/schema.generated';
import { formatClinicDateTime } from '../../utils/format/dates';
import { OutcomeButtons } from '../appointments/OutcomeButtons';
import { ParticipantRow } from '../appointments/ParticipantRow';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const COLLAPSED_COUNT = 2;

export function AwaitingConfirmationList({ appointments }: { appointments: Appointment[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAppointments = isExpanded ? appointments : appointments.slice(0, COLLAPSED_COUNT);

  if (appointments.length === 0) {
    return null;
  }
  return (
    <>
      <Text role="heading" variant="label" color="warning">
        {t('schedule.awaitingConfirmation')}
      </Text>
      {visibleAppointments.map((appointment) => (
        <Card key={appointment.id}>
          <Touchable
            onPress={() =>
              navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
            }
          >
            <ParticipantRow
              participant={appointment.patient}
              details={formatClinicDateTime(appointment.starts_at, appointment.time_zone)}
              trailing={<Icon name="chevron-forward" size={18} />}
            />
          </Touchable>
          <OutcomeButtons appointment={appointment} />
        </Card>
      ))}
      {visibleAppointments.length < appointments.length && (
        <Button
          label={t('common.showMore')}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
