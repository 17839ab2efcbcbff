import { isFuture, subHours } from 'date-fns';
import { t } from 'i18next';
import type { LocalReminder } from '../adapters/notifications';
import type { Appointment } from '../services/schema.generated';

const REMINDER_OFFSETS_HOURS = [24, 1];

/** The texts show on the lock screen, so they name no person. */
export function buildReminders({ id, status, starts_at }: Appointment): LocalReminder[] {
  if (status !== 'booked') {
    return [];
  }
  return REMINDER_OFFSETS_HOURS.map((hours) => subHours(starts_at, hours))
    .filter(isFuture)
    .map((date) => ({
      title: t('notifications.appointment_reminder.title'),
      body: t('notifications.localReminder'),
      date,
      payload: { appointment_id: id },
    }));
}
