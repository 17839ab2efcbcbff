import { useTranslation } from 'react-i18next';
import { hasStarted } from '../../utils/appointmentState';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { VisitAverages } from '../sharing/VisitAverages';
import { DoctorCancelButton } from './DoctorCancelButton';
import { OutcomeButtons } from './OutcomeButtons';
import { ParticipantRow } from './ParticipantRow';
import { formatPatientFacts } from './visitFormat';
import type { VisitProps } from './visitProps';
import { VisitTimeCard } from './VisitTimeCard';

export function DoctorVisitDetail({ appointment, now }: VisitProps) {
  const { patient, sharing, status } = appointment;
  const { t } = useTranslation();
  const isBooked = status === 'booked';

  return (
    <>
      <VisitTimeCard appointment={appointment} now={now}>
        {isBooked && hasStarted(appointment, now) && <OutcomeButtons appointment={appointment} />}
      </VisitTimeCard>
      <Card>
        <ParticipantRow
          participant={patient}
          details={patient ? formatPatientFacts(patient, sharing?.conditions) : undefined}
        />
        {patient && sharing && <VisitAverages patientId={patient.id} averages={sharing.averages} />}
        {patient && !sharing && (
          <IconText icon="lock-closed-outline">{t('sharing.visit.notShared')}</IconText>
        )}
      </Card>
      {isBooked && <DoctorCancelButton appointment={appointment} />}
    </>
  );
}
