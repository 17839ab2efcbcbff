import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { fetchAppointments } from '../../services/appointments';
import { buildReminders } from '../../utils/localReminders';
import { showErrorToast } from '../../utils/toast';
import { useCurrentUser, useOptionalUser } from '../account/session';
import { appointmentKeys } from '../appointments/queries';
import { useNotificationPermission } from './permission';

/** Where push is unavailable, keeps the phone's own reminders equal to the upcoming appointments. */
export function useLocalReminders(): void {
  const { notifications } = useAdapters();
  const user = useCurrentUser();
  const permission = useNotificationPermission();
  const isEnabled =
    permission === 'granted' &&
    user.role === 'patient' &&
    user.notify_appointment_reminders &&
    !user.push_enabled;

  // The booking limit keeps a patient's upcoming appointments within one page.
  const { data: page, dataUpdatedAt } = useQuery({
    queryKey: [...appointmentKeys.all, 'reminders'],
    queryFn: ({ signal }) => fetchAppointments({ period: 'upcoming' }, signal),
    refetchOnWindowFocus: 'always',
    enabled: isEnabled,
  });

  useEffect(() => {
    const appointments = isEnabled ? page?.items : [];
    // While either is unknown, as after an offline launch, the scheduled reminders stay.
    if (permission !== undefined && appointments !== undefined) {
      notifications.replaceReminders(appointments.flatMap(buildReminders)).catch(showErrorToast);
    }
  }, [notifications, permission, isEnabled, page, dataUpdatedAt]);
}

/** Removes the phone's scheduled and delivered notifications whenever there is no session. */
export function useSignedOutCleanup(): void {
  const { notifications } = useAdapters();
  const isSignedOut = useOptionalUser() === undefined;

  // An effect cleanup would also run when Android destroys the root view of a signed-in user.
  useEffect(() => {
    if (isSignedOut) {
      notifications.clearNotifications().catch(showErrorToast);
    }
  }, [notifications, isSignedOut]);
}
