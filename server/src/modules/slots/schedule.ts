import { and, eq, gte, notInArray, sql } from 'drizzle-orm';
import { createInputError } from '../../http/errors.js';
import { createSinglePage } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { addLocalDays, getInstant, getLocalDate } from '../../utils/local-time.js';
import { patients, patientSummaryColumns } from '../appointments/queries.js';
import { appointments } from '../appointments/tables.js';
import { getVisibleDoctor } from '../doctors/service.js';
import { addSharing, isAppointmentGrant } from '../sharing/appointment-sharing.js';
import { grants } from '../sharing/tables.js';
import { GENERATED_DAY_COUNT } from './recurrence-rules.js';
import type { ScheduleQuery } from './schedule-schemas.js';
import { slots } from './tables.js';

const MAX_DAY_COUNT = 92;

async function listSlots(context: UserContext, start: Date, end: Date) {
  const rows = await context.db
    .select({
      slot: slots,
      appointment: { id: appointments.id, status: appointments.status },
      patient: patientSummaryColumns,
      grant: grants,
      conditions: patients.conditions,
    })
    .from(slots)
    .leftJoin(
      appointments,
      and(
        eq(appointments.slot_id, slots.id),
        notInArray(appointments.status, ['cancelled_patient', 'cancelled_doctor']),
      ),
    )
    .leftJoin(patients, eq(patients.id, appointments.patient_id))
    .leftJoin(grants, isAppointmentGrant)
    .where(
      and(
        eq(slots.doctor_id, context.user.id),
        // As a range, so that the index of the slots_no_overlap constraint applies.
        sql`tstzrange(${slots.starts_at}, ${slots.ends_at}) && tstzrange(${start}, ${end})`,
        gte(slots.starts_at, start),
      ),
    )
    .orderBy(slots.starts_at);
  const rowsWithSharing = await addSharing(context, rows);
  return rowsWithSharing.map(({ slot, appointment, patient, sharing }) => ({
    ...slot,
    appointment: appointment && { ...appointment, patient, sharing },
  }));
}

/** Both dates are clinic-local and inclusive. */
export async function getSchedule(context: UserContext, query: ScheduleQuery) {
  const { time_zone } = await getVisibleDoctor(context, context.user.id);
  const startDate = query.start_date ?? getLocalDate(context.now, time_zone);
  const endDate = query.end_date ?? addLocalDays(startDate, GENERATED_DAY_COUNT);
  if (endDate < startDate || endDate >= addLocalDays(startDate, MAX_DAY_COUNT)) {
    throw createInputError({ end_date: `Choose a range of 1 to ${MAX_DAY_COUNT} days` });
  }

  const start = getInstant(startDate, 0, time_zone);
  const end = getInstant(addLocalDays(endDate, 1), 0, time_zone);
  const items = await listSlots(context, start, end);
  return { ...createSinglePage(items), start_date: startDate, end_date: endDate, time_zone };
}
