import { useEffect } from 'react';
import { useCurrentRole } from '../../hooks/account/session';
import { useAppointments } from '../../hooks/appointments/queries';
import { useAppSelector } from '../../hooks/common/store';
import { useStoredUserValue } from '../../hooks/common/useStoredUserValue';
import { useNotificationPermission } from '../../hooks/notifications/permission';
import { NotificationPermissionCard } from './NotificationPermissionCard';
import { TopOverlay } from './TopOverlay';

function UpcomingAppointmentOffer({ onDismiss }: { onDismiss: () => void }) {
  const purpose = useCurrentRole() === 'doctor' ? 'bookings' : 'reminders';
  const { data: appointments = [], isFetchedAfterMount, refetch } = useAppointments('upcoming');

  // The cached list can still hold a booking that was just undone.
  useEffect(() => void refetch(), [refetch]);

  if (!isFetchedAfterMount || appointments.length === 0) {
    return null;
  }
  return (
    <TopOverlay>
      <NotificationPermissionCard purpose={purpose} onDismiss={onDismiss} />
    </TopOverlay>
  );
}

/** Asks for permission once the user has an upcoming appointment, until the user declines. */
export function PermissionOffer() {
  const permission = useNotificationPermission();
  const [isDeclined, storeIsDeclined] = useStoredUserValue<true>('permission-offer-declined');
  // The system prompt would cover Undo while its time runs out.
  const isUndoVisible = useAppSelector((state) => state.undoableBookings.length > 0);

  if (permission !== 'undetermined' || isDeclined !== null || isUndoVisible) {
    return null;
  }
  return <UpcomingAppointmentOffer onDismiss={() => storeIsDeclined(true)} />;
}
