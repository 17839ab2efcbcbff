import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import type { Context } from '../../src/dependencies.js';
import type { UserContext } from '../../src/http/route.js';
import { appointments } from '../../src/modules/appointments/tables.js';
import { recalculateScores } from '../../src/modules/ratings/score.js';
import { ratings } from '../../src/modules/ratings/tables.js';
import { addLocalDays, getInstant, getLocalDate } from '../../src/utils/local-time.js';
import { pickCyclic } from './cycle.js';
import type { DemoDoctor } from './doctors.js';

const RATING_COUNTS = [128, 64, 41, 86, 54, 17, 9, 23, 0, 31, 5, 12, 47];
const STAR_PATTERNS = [
  [5, 5, 5, 5, 5, 5, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 3],
  [5, 5, 4, 5, 5, 5, 4],
  [5, 4, 5, 5, 3, 5, 4, 5],
  [5, 5, 5, 4, 5, 5, 5, 5, 5, 2, 5, 5, 5],
  [4, 5, 4, 3, 5, 5, 4, 5, 1, 5, 5],
];
const POSITIVE_FEEDBACK = [
  'Listened carefully and explained my results in a way I could follow. I never felt rushed.',
  'Seen on time, and we went through my home readings together.',
  'Kind and thorough. My numbers have been much better since we changed the plan.',
  null,
  'Answered all of my daughter’s questions as well as mine.',
  'Friendly staff and an easy building to get into with a walker.',
  null,
];
const CRITICAL_FEEDBACK = [
  'Good advice, but I waited 40 minutes.',
  'The visit felt hurried.',
  null,
];

function buildCompletedAppointment(doctor: DemoDoctor, patient: UserContext, daysAgo: number) {
  const date = addLocalDays(getLocalDate(patient.now, doctor.time_zone), -daysAgo);
  const startsAt = getInstant(date, 9 * 60 + (daysAgo % 6) * 30, doctor.time_zone);
  const endsAt = addMinutes(startsAt, 30);
  return {
    id: randomUUID(),
    doctor_id: doctor.id,
    patient_id: patient.user.id,
    status: 'completed' as const,
    starts_at: startsAt,
    ends_at: endsAt,
    time_zone: doctor.time_zone,
    created_at: startsAt,
    completed_at: endsAt,
    rated: true,
  };
}

export async function seedRatings(context: Context, doctors: DemoDoctor[], authors: UserContext[]) {
  for (const [doctorIndex, doctor] of doctors.entries()) {
    const completedAppointments = range(pickCyclic(RATING_COUNTS, doctorIndex)).map((index) =>
      buildCompletedAppointment(doctor, pickCyclic(authors, doctorIndex + index), 3 + index * 5),
    );
    const doctorRatings = completedAppointments.map((appointment, index) => {
      const stars = pickCyclic(pickCyclic(STAR_PATTERNS, doctorIndex), index);
      return {
        appointment_id: appointment.id,
        patient_id: appointment.patient_id,
        doctor_id: doctor.id,
        stars,
        feedback: pickCyclic(
          stars >= 4 ? POSITIVE_FEEDBACK : CRITICAL_FEEDBACK,
          doctorIndex + index,
        ),
        created_at: appointment.ends_at,
        updated_at: appointment.ends_at,
      };
    });
    if (doctorRatings.length > 0) {
      await context.db.transaction(async (tx) => {
        await tx.insert(appointments).values(completedAppointments);
        await tx.insert(ratings).values(doctorRatings);
        await recalculateScores(tx, [doctor.id], context.now);
      });
    }
  }
}
