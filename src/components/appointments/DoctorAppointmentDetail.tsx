import { useTranslation } from 'react-i18next';
import { hasStarted } from '../../utils/appointmentState';
import { formatPatientFacts } from '../../utils/format/appointments';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { AppointmentAverages } from '../sharing/AppointmentAverages';
import type { AppointmentProps } from './appointmentProps';
import { AppointmentTimeCard } from './AppointmentTimeCard';
import { DoctorCancelButton } from './DoctorCancelButton';
import { OutcomeButtons } from './OutcomeButtons';
import { ParticipantRow } from './ParticipantRow';

export function DoctorAppointmentDetail({ appointment, now }: AppointmentProps) {
  const { patient, sharing, status } = appointment;
  const { t } = useTranslation();
  const isBooked = status === 'booked';

  return (
    <>
      <AppointmentTimeCard appointment={appointment} now={now}>
        {isBooked && hasStarted(appointment, now) && <OutcomeButtons appointment={appointment} />}
      </AppointmentTimeCard>
      <Card>
        <ParticipantRow
          participant={patient}
          details={patient ? formatPatientFacts(patient, sharing?.conditions) : undefined}
        />
        {patient && sharing && (
          <AppointmentAverages patientId={patient.id} averages={sharing.averages} />
        )}
        {patient && !sharing && (
          <IconText icon="lock-closed-outline">{t('sharing.appointment.notShared')}</IconText>
        )}
      </Card>
      {isBooked && <DoctorCancelButton appointment={appointment} />}
    </>
  );
}
