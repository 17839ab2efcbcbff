import { hasStarted } from '../../utils/appointmentState';
import { Card } from '../common/Card';
import { DoctorCancelButton } from './DoctorCancelButton';
import { OutcomeButtons } from './OutcomeButtons';
import { ParticipantRow } from './ParticipantRow';
import { formatPatientFacts } from './visitFormat';
import type { VisitProps } from './visitProps';
import { VisitTimeCard } from './VisitTimeCard';

export function DoctorVisitDetail({ appointment, now }: VisitProps) {
  const { patient, status } = appointment;
  const isBooked = status === 'booked';

  return (
    <>
      <VisitTimeCard appointment={appointment} now={now}>
        {isBooked && hasStarted(appointment, now) && <OutcomeButtons appointment={appointment} />}
      </VisitTimeCard>
      <Card>
        <ParticipantRow
          participant={patient}
          details={patient ? formatPatientFacts(patient) : undefined}
        />
      </Card>
      {isBooked && <DoctorCancelButton appointment={appointment} />}
    </>
  );
}
