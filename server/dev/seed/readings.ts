import type { UserContext } from '../../src/http/route.js';
import { insertReadings } from '../../src/modules/readings/insert.js';
import { lockUser } from '../../src/modules/users/lock.js';
import type { DemoPatients } from './patients.js';
import { generateHistory, type HistoryEvent, type HistoryProfile } from './reading-history.js';

const TEST_PATIENT_EVENTS: HistoryEvent[] = [
  { daysAgo: 1, measurement: 'eveningBp', values: { note: 'Left arm, after a walk' } },
  { daysAgo: 2, measurement: 'lunch', values: { glucose_mgdl: 171, note: 'Pasta for lunch' } },
  { daysAgo: 4, measurement: 'dinner', values: { glucose_mgdl: 64, note: 'Shaky, had juice' } },
  { daysAgo: 12, measurement: 'fasting', values: { glucose_mgdl: 118, note: 'Slept badly' } },
  { daysAgo: 19, measurement: 'lunch', values: { glucose_mgdl: 214, note: 'Birthday cake' } },
  {
    daysAgo: 23,
    measurement: 'morningBp',
    values: { systolic: 182, diastolic: 104, note: 'Forgot my tablets yesterday' },
  },
  { daysAgo: 58, measurement: 'dinner', values: { glucose_mgdl: 67, note: 'Skipped lunch' } },
  { daysAgo: 140, measurement: 'morningBp', values: { note: 'First week on the new tablets' } },
  { daysAgo: 233, measurement: 'bedtime', values: { glucose_mgdl: 52, note: 'Called Elena' } },
  { daysAgo: 410, measurement: 'lunch', values: { glucose_mgdl: 248, note: 'In bed with flu' } },
  { daysAgo: 655, measurement: 'eveningBp', values: { systolic: 186, diastolic: 112 } },
];

const OTHER_PATIENT_EVENTS: Record<string, HistoryEvent[]> = {
  'George Tanaka': [
    { daysAgo: 2, measurement: 'morningBp', values: { systolic: 184, diastolic: 106 } },
  ],
  'Nadia Karim': [{ daysAgo: 1, measurement: 'dinner', values: { glucose_mgdl: 61 } }],
};

export async function seedReadings({ patient, otherPatients }: DemoPatients): Promise<void> {
  await seedHistory(patient, {
    dayCount: 730,
    kinds: ['glucose', 'bp'],
    fastingMgdl: 93,
    systolic: 123,
    events: TEST_PATIENT_EVENTS,
  });
  const chronicPatients = otherPatients.filter(({ user }) => user.conditions.length > 0);
  for (const [index, context] of chronicPatients.entries()) {
    const { name, conditions } = context.user;
    await seedHistory(context, {
      dayCount: 60 + 5 * index,
      kinds: conditions.includes('Type 2 diabetes') ? ['glucose', 'bp'] : ['bp'],
      fastingMgdl: 96 + 2 * index,
      systolic: 140 - 4 * index,
      events: OTHER_PATIENT_EVENTS[name] ?? [],
    });
  }
}

async function seedHistory({ db, now, user }: UserContext, profile: Omit<HistoryProfile, 'seed'>) {
  const history = generateHistory({ ...profile, seed: user.email }, now);
  await db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    await insertReadings(tx, user.id, history, now);
  });
}
