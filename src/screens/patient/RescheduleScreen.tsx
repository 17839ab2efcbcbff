import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from '../../components/appointments/AppointmentSummary';
import { SlotGrid } from '../../components/booking/SlotGrid';
import { SlotsCard } from '../../components/booking/SlotsCard';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useRescheduleAppointment } from '../../hooks/appointments/mutations';
import { useAppointment } from '../../hooks/appointments/queries';
import { useNow } from '../../hooks/common/useNow';
import { useFreeSlots } from '../../hooks/doctors/queries';
import type { ScreenProps } from '../../navigation/types';
import type { Appointment, Slot } from '../../services/schema.generated';
import { isBeforeDeadline } from '../../utils/appointmentState';
import { formatClinicDateTime } from '../../utils/format/dates';
import { getLocalDate } from '../../utils/localTime';

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>) {
  const { appointmentId, doctorId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const appointmentQuery = useAppointment(appointmentId);
  const slotsQuery = useFreeSlots(doctorId);
  const rescheduling = useRescheduleAppointment(appointmentId);

  // An effect, so that a retry from the error toast also closes the screen.
  useEffect(() => {
    if (rescheduling.isSuccess) {
      navigation.goBack();
    }
  }, [rescheduling.isSuccess, navigation]);

  function refetchAll() {
    return Promise.all([appointmentQuery.refetch(), slotsQuery.refetch()]);
  }

  async function handleSlotPress({ starts_at, time_zone }: Appointment, slot: Slot) {
    if (rescheduling.isPending) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('appointments.reschedule.title'),
      message: t('appointments.reschedule.message', {
        oldTime: formatClinicDateTime(starts_at, time_zone),
        newTime: formatClinicDateTime(slot.starts_at, time_zone),
      }),
      confirmLabel: t('appointments.reschedule.confirm'),
      cancelLabel: t('appointments.reschedule.keep'),
    });
    if (isConfirmed) {
      rescheduling.mutate(slot.id);
    }
  }

  function renderContent(appointment: Appointment) {
    // The new time may be past its own deadline, which must not show while the screen closes.
    const isClosing = rescheduling.isPending || rescheduling.isSuccess;
    if (!isClosing && !isBeforeDeadline(appointment.cancellable_until, now)) {
      return (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('appointments.reschedule.closed.title')}
          message={t('appointments.reschedule.closed.message')}
        />
      );
    }
    return (
      <>
        <Card>
          <AppointmentSummary appointment={appointment} now={now} />
        </Card>
        <SlotsCard
          title={t('appointments.reschedule.choose')}
          hint={t('appointments.reschedule.hint')}
          slotsQuery={slotsQuery}
        >
          {(slots) => (
            <SlotGrid
              slots={slots}
              timeZone={appointment.time_zone}
              initialDate={getLocalDate(appointment.starts_at, appointment.time_zone)}
              pendingSlotId={rescheduling.isPending ? rescheduling.variables : undefined}
              onSlotPress={(slot) => handleSlotPress(appointment, slot)}
            />
          )}
        </SlotsCard>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t('appointments.reschedule.action')} />}>
      <ScrollContent onRefresh={refetchAll}>
        <StaleDataBanner query={slotsQuery} />
        <QueryContent query={{ ...appointmentQuery, refetch: refetchAll }}>
          {renderContent}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
