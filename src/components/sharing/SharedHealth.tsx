import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useNewReadingPolling, useStopFollowing } from '../../hooks/sharing/patients';
import type { SharedPatient } from '../../services/schema.generated';
import { formatPatientFacts } from '../../utils/format/appointments';
import { formatClinicDateTime } from '../../utils/format/dates';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { HealthOverview } from '../readings/HealthOverview';

function AccessSummary({ patient }: { patient: SharedPatient }) {
  const { scope, conditions, upcoming_appointments: appointments } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Banner
        tone="info"
        icon="eye-outline"
        title={t(`sharing.view.access.${scope}`)}
        message={formatPatientFacts(patient, conditions)}
      />
      {appointments.length > 0 && (
        <ListGroup>
          {appointments.map(({ id, starts_at, time_zone }) => (
            <ListRow
              key={id}
              icon="calendar-clear-outline"
              title={formatClinicDateTime(starts_at, time_zone)}
              subtitle={t('sharing.view.upcomingAppointment')}
              onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

/** The read-only Health view of a patient who shares with the user. */
export function SharedHealth({ patient }: { patient: SharedPatient }) {
  const { id, name, kinds } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const stopFollowing = useStopFollowing(patient);
  useNewReadingPolling(id);

  async function handleStop() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.view.stopTitle', { name }),
      message: t('sharing.view.stopMessage'),
      confirmLabel: t('sharing.view.stop'),
      isDestructive: true,
    });
    if (isConfirmed) {
      stopFollowing.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  const stopButton = (
    <Button
      label={t('sharing.view.stop')}
      variant="dangerLink"
      isLoading={stopFollowing.isPending}
      onPress={handleStop}
    />
  );
  return (
    <HealthOverview
      patientId={id}
      kinds={kinds}
      header={<AccessSummary patient={patient} />}
      footer={stopButton}
      emptyState={
        <EmptyState
          icon="pulse"
          title={t('readings.history.empty.all')}
          message={t('sharing.view.emptyMessage', { name })}
        >
          {stopButton}
        </EmptyState>
      }
    />
  );
}
