import { t } from 'i18next';
import type { Absence, RecurrenceRule, ScheduleSlot } from '../../services/schema.generated';
import { isBookable } from '../appointmentState';
import { addLocalDays } from '../localTime';
import { formatDate, formatRelativeDate, formatTime } from './dates';

const REFERENCE_MONDAY = '2024-01-01';

/** `weekday` is 1 for Monday and 7 for Sunday. */
export function formatWeekday(weekday: number): string {
  return formatDate(addLocalDays(REFERENCE_MONDAY, weekday - 1), 'weekday');
}

/** Returns "Mon – Fri" for three or more consecutive days, and otherwise "Mon, Wed". */
export function formatWeekdays(weekdays: number[]): string {
  const firstWeekday = Math.min(...weekdays);
  const lastWeekday = Math.max(...weekdays);
  const isRange = weekdays.length > 2 && lastWeekday - firstWeekday === weekdays.length - 1;
  return isRange
    ? `${formatWeekday(firstWeekday)} – ${formatWeekday(lastWeekday)}`
    : weekdays.map(formatWeekday).join(', ');
}

export function formatRuleHours({ start_time, end_time }: RecurrenceRule): string {
  return [start_time, end_time]
    .map((time) => formatTime(`${REFERENCE_MONDAY}T${time}Z`, 0))
    .join(' – ');
}

export function formatAbsenceDates({ start_date, end_date }: Absence, timeZone: string): string {
  const dates = start_date === end_date ? [start_date] : [start_date, end_date];
  return dates.map((date) => formatRelativeDate(date, timeZone)).join(' – ');
}

/** Returns "3 visits", "5 free", "Off" or "None". */
export function formatDayCaption(slots: ScheduleSlot[], now: number): string {
  const appointmentCount = slots.filter((slot) => slot.appointment !== null).length;
  if (appointmentCount > 0) {
    return t('schedule.appointmentCount', { count: appointmentCount });
  }
  if (slots.every((slot) => slot.status === 'blocked')) {
    return t('schedule.dayOff');
  }
  return t('booking.freeCount', { count: slots.filter((slot) => isBookable(slot, now)).length });
}
