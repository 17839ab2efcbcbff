import { TZDate } from '@date-fns/tz';
import {
  addMinutes,
  differenceInMinutes,
  lightFormat,
  parseISO,
  setHours,
  startOfToday,
} from 'date-fns';
import { t } from 'i18next';
import { array, date, number, object, string, type InferType } from 'yup';
import type { RecurrenceRuleInput, SlotInput } from '../../services/schema.generated';
import { hasStarted } from '../../utils/appointmentState';
import type { LocalDate } from '../../utils/localTime';

export const RECURRENCES = ['weekly', 'once'] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DURATIONS_MINUTES = [15, 20, 30, 40, 45, 60];

// The pickers work in the phone's time zone, so only the local fields of each Date are meaningful.
const fieldsSchema = object({
  recurrence: string().oneOf(RECURRENCES).defined(),
  weekdays: array(number().defined())
    .defined()
    .when('recurrence', {
      is: 'weekly',
      then: (schema) => schema.min(1, t('schedule.addSlots.weekdaysRequired')),
    }),
  date: date().defined(),
  start_time: date().defined(),
  end_time: date().defined(),
  duration_minutes: number().defined(),
});

export type SlotsFormValues = InferType<typeof fieldsSchema>;

function getClinicInstant(day: Date, time: Date, timeZone: string): number {
  return new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
    timeZone,
  ).getTime();
}

function splitIntoSlots(values: SlotsFormValues, timeZone: string): SlotInput[] {
  const start = getClinicInstant(values.date, values.start_time, timeZone);
  const end = getClinicInstant(values.date, values.end_time, timeZone);
  const duration = values.duration_minutes;
  const slotCount = Math.max(0, Math.floor(differenceInMinutes(end, start) / duration));
  return Array.from({ length: slotCount }, (_, index) => ({
    starts_at: addMinutes(start, index * duration).toISOString(),
    ends_at: addMinutes(start, (index + 1) * duration).toISOString(),
  }));
}

/** Returns the slots of one day. One-off slots that have started by `now` are omitted. */
export function listDaySlots(values: SlotsFormValues, timeZone: string, now: number): SlotInput[] {
  const slots = splitIntoSlots(values, timeZone);
  return values.recurrence === 'weekly' ? slots : slots.filter((slot) => !hasStarted(slot, now));
}

/** Explains why `listDaySlots` is empty. */
export function getNoSlotsMessage(values: SlotsFormValues, timeZone: string): string {
  const isTooShort = splitIntoSlots(values, timeZone).length === 0;
  return t(isTooShort ? 'schedule.addSlots.rangeTooShort' : 'schedule.addSlots.rangeInPast');
}

export function createSlotsFormSchema(timeZone: string) {
  return fieldsSchema.test(
    (values, context) =>
      listDaySlots(values, timeZone, Date.now()).length > 0 ||
      context.createError({ path: 'end_time', message: getNoSlotsMessage(values, timeZone) }),
  );
}

export function getSlotsFormDefaults(
  recurrence: SlotsFormValues['recurrence'],
  localDate: LocalDate,
): SlotsFormValues {
  return {
    recurrence,
    weekdays: [1, 2, 3, 4, 5],
    date: parseISO(localDate),
    start_time: setHours(startOfToday(), 9),
    end_time: setHours(startOfToday(), 17),
    duration_minutes: 30,
  };
}

export function convertToRuleInput(values: SlotsFormValues): RecurrenceRuleInput {
  return {
    weekdays: values.weekdays,
    start_time: lightFormat(values.start_time, 'HH:mm'),
    end_time: lightFormat(values.end_time, 'HH:mm'),
    duration_minutes: values.duration_minutes,
  };
}
