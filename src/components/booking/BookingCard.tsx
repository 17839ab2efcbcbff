import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentRole } from '../../hooks/account/session';
import { useBookSlot } from '../../hooks/appointments/booking';
import { useAppointments } from '../../hooks/appointments/queries';
import type { Appointment, Doctor, Slot } from '../../services/schema.generated';
import { formatClinicDateTime } from '../../utils/format/dates';
import type { LocalDate } from '../../utils/localTime';
import { showToast } from '../../utils/toast';
import { IconText } from '../common/IconText';
import { SlotGrid } from './SlotGrid';
import { SlotsCard } from './SlotsCard';

interface BookingCardProps {
  doctor: Doctor;
  slotsQuery: UseQueryResult<Slot[]>;
  initialDate?: LocalDate;
}

/** A booked slot keeps its position in the grid, so that a second tap cannot hit its neighbour. */
function mergeOwnSlots(freeSlots: Slot[], ownAppointments: Appointment[]): Slot[] {
  const slotsById = new Map(freeSlots.map((slot) => [slot.id, slot]));
  for (const { id, slot_id, starts_at, ends_at } of ownAppointments) {
    slotsById.set(slot_id ?? id, { id: slot_id ?? id, starts_at, ends_at, status: 'booked' });
  }
  return [...slotsById.values()].sort(
    (first, second) => Date.parse(first.starts_at) - Date.parse(second.starts_at),
  );
}

export function BookingCard({ doctor, slotsQuery, initialDate }: BookingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPatient = useCurrentRole() === 'patient';
  const appointments = useAppointments('upcoming').data;
  const bookSlot = useBookSlot();
  const ownAppointments = useMemo(
    () => appointments?.filter(({ doctor_id }) => isPatient && doctor_id === doctor.id) ?? [],
    [appointments, isPatient, doctor.id],
  );
  const slots = useMemo(
    () => mergeOwnSlots(slotsQuery.data ?? [], ownAppointments),
    [slotsQuery.data, ownAppointments],
  );

  function handleSlotPress(slot: Slot) {
    if (!isPatient) {
      showToast({ tone: 'info', title: t('booking.patientsOnly') });
    } else if (slot.status === 'booked') {
      navigation.navigate('Home', { screen: 'AppointmentsTab' }, { pop: true });
    } else if (!bookSlot.isPending) {
      bookSlot.mutate(slot.id);
    }
  }

  return (
    <SlotsCard
      title={t(isPatient ? 'booking.title' : 'booking.freeTimes')}
      hint={t(isPatient ? 'booking.hint' : 'booking.patientsOnly')}
      slotsQuery={slotsQuery}
    >
      {() => (
        <>
          <SlotGrid
            slots={slots}
            timeZone={doctor.time_zone}
            initialDate={initialDate}
            pendingSlotId={bookSlot.isPending ? bookSlot.variables : undefined}
            onSlotPress={handleSlotPress}
          />
          {ownAppointments.map(({ id, starts_at, time_zone }) => (
            <IconText key={id} icon="checkmark-circle" color="success">
              {t('booking.yourAppointment', { time: formatClinicDateTime(starts_at, time_zone) })}
            </IconText>
          ))}
        </>
      )}
    </SlotsCard>
  );
}
