import type { Context } from '../../src/dependencies.js';
import { saveDoctorProfile } from '../../src/modules/doctors/profile.js';
import { doctorProfiles } from '../../src/modules/doctors/tables.js';
import { createRecurrenceRule } from '../../src/modules/slots/recurrence-rules.js';
import type { WeeklyPattern } from '../../src/modules/slots/recurrence.js';
import { splitWords } from '../../src/utils/search-keys.js';
import { pickCyclic } from './cycle.js';
import { DEMO_BIOS, DEMO_CITIES, type DemoCity } from './doctor-data.js';
import { seedUser } from './users.js';

export type DemoDoctor = Awaited<ReturnType<typeof saveDoctorProfile>>;

export const WEEKLY_SCHEDULES: WeeklyPattern[][] = [
  [
    { weekdays: [1, 2, 3, 4, 5], start_time: '09:00', end_time: '12:00', duration_minutes: 30 },
    { weekdays: [1, 3, 5], start_time: '13:30', end_time: '16:30', duration_minutes: 30 },
  ],
  [
    { weekdays: [1, 2, 4], start_time: '14:00', end_time: '18:30', duration_minutes: 45 },
    { weekdays: [3, 6], start_time: '08:30', end_time: '11:30', duration_minutes: 45 },
  ],
  [
    { weekdays: [1, 2, 3, 4, 5, 6], start_time: '08:00', end_time: '10:00', duration_minutes: 20 },
    { weekdays: [2, 4, 5, 7], start_time: '17:00', end_time: '20:00', duration_minutes: 20 },
  ],
  [{ weekdays: [2, 3, 4], start_time: '10:00', end_time: '16:00', duration_minutes: 60 }],
];

async function seedDoctor(context: Context, city: DemoCity, index: number): Promise<DemoDoctor> {
  const [name, specialty, clinicName] = pickCyclic(city.doctors, index);
  const email = `${splitWords(name).at(-1)}@example.com`;
  const doctorContext = await seedUser(context, email, { role: 'doctor', name });
  // Clinics lie on a spiral around the city centre.
  const angle = index * 2.4;
  const radiusDegrees = 0.008 + index * 0.004;

  const doctor = await saveDoctorProfile(doctorContext, {
    specialty,
    clinic_name: clinicName,
    address: `${24 + index * 37} ${pickCyclic(city.streets, index)}, ${city.name}`,
    lat: city.lat + radiusDegrees * Math.sin(angle),
    lng: city.lng + radiusDegrees * Math.cos(angle),
    fee: city.baseFee + pickCyclic([0, -10, -45, 20, -25], index),
    currency: city.currency,
    bio: pickCyclic(DEMO_BIOS, index),
  });
  for (const pattern of pickCyclic(WEEKLY_SCHEDULES, index)) {
    await createRecurrenceRule(doctorContext, pattern);
  }
  return doctor;
}

export async function seedDoctors(context: Context): Promise<DemoDoctor[]> {
  const doctors: DemoDoctor[] = [];
  for (const city of DEMO_CITIES) {
    for (const index of city.doctors.keys()) {
      doctors.push(await seedDoctor(context, city, index));
    }
  }
  await context.db.update(doctorProfiles).set({ verified: true });
  return doctors;
}
