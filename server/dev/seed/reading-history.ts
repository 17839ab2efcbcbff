import { createHash, randomUUID } from 'node:crypto';
import { tzOffset } from '@date-fns/tz';
import { addMinutes, subHours } from 'date-fns';
import { range } from 'es-toolkit';
import type { NewReading } from '../../src/modules/readings/insert.js';
import type { MealContext, ReadingKind } from '../../src/modules/readings/tables.js';
import { getLocalDate } from '../../src/utils/local-time.js';
import { TEST_LOGIN_TIME_ZONE } from './test-logins.js';

export interface HistoryProfile {
  /** Equal seeds give equal values. */
  seed: string;
  dayCount: number;
  kinds: ReadingKind[];
  /** Typical values today. They are higher in the past, as under a treatment that works. */
  fastingMgdl: number;
  systolic: number;
  events: HistoryEvent[];
}

/** Replaces the generated values of one scheduled measurement. */
export interface HistoryEvent {
  daysAgo: number;
  measurement: keyof typeof DAILY_SCHEDULE;
  values: Partial<NewReading>;
}

interface Measurement {
  kind: ReadingKind;
  hour: number;
  probability: number;
  /** Added to the profile's typical value. */
  offset: number;
  mealContext?: MealContext;
}

const DAILY_SCHEDULE = {
  fasting: { kind: 'glucose', hour: 7, probability: 0.95, offset: 0, mealContext: 'fasting' },
  lunch: { kind: 'glucose', hour: 14, probability: 0.6, offset: 36, mealContext: 'after_meal' },
  dinner: { kind: 'glucose', hour: 18, probability: 0.4, offset: 10, mealContext: 'before_meal' },
  bedtime: { kind: 'glucose', hour: 22, probability: 0.15, offset: 24, mealContext: 'random' },
  morningBp: { kind: 'bp', hour: 8, probability: 0.85, offset: 4 },
  eveningBp: { kind: 'bp', hour: 20, probability: 0.65, offset: -3 },
} satisfies Record<string, Measurement>;

export function generateHistory(profile: HistoryProfile, now: Date): NewReading[] {
  const today = getLocalDate(now, TEST_LOGIN_TIME_ZONE);
  return range(profile.dayCount)
    .reverse()
    .flatMap((daysAgo) => generateDay(profile, daysAgo, subHours(today, daysAgo * 24)))
    .filter((reading) => profile.kinds.includes(reading.kind) && reading.measured_at <= now);
}

function generateDay(profile: HistoryProfile, daysAgo: number, utcMidnight: Date): NewReading[] {
  const utcOffsetMinutes = tzOffset(TEST_LOGIN_TIME_ZONE, addMinutes(utcMidnight, 12 * 60));
  return Object.entries<Measurement>(DAILY_SCHEDULE).flatMap(([name, measurement]) => {
    const random = createRandom(`${profile.seed}/${daysAgo}/${name}`);
    const event = profile.events.find(
      (candidate) => candidate.daysAgo === daysAgo && candidate.measurement === name,
    );
    if (event === undefined && random() > measurement.probability) {
      return [];
    }
    const minuteOfDay = Math.round((measurement.hour + random() - 0.5) * 60);
    return {
      id: randomUUID(),
      kind: measurement.kind,
      source: 'manual',
      measured_at: addMinutes(utcMidnight, minuteOfDay - utcOffsetMinutes),
      utc_offset_minutes: utcOffsetMinutes,
      ...generateValues(profile, measurement, daysAgo, random),
      ...event?.values,
    };
  });
}

function generateValues(
  profile: HistoryProfile,
  { kind, offset, mealContext }: Measurement,
  daysAgo: number,
  random: () => number,
) {
  const generateNoise = (amplitude: number) => (random() - random()) * amplitude;
  const drift = daysAgo / 40 + 3 * Math.sin(daysAgo / 17);
  if (kind === 'glucose') {
    const glucose = profile.fastingMgdl + offset + 1.6 * drift + generateNoise(16 + offset / 2);
    return { glucose_mgdl: Math.round(glucose), meal_context: mealContext };
  }
  const systolic = profile.systolic + offset + drift + generateNoise(12);
  return {
    systolic: Math.round(systolic),
    diastolic: Math.round(systolic * 0.61 + generateNoise(5)),
    pulse: Math.round(71 + generateNoise(10)),
  };
}

/** Returns a deterministic source of up to 16 numbers in [0, 1). */
function createRandom(seed: string): () => number {
  const digest = createHash('sha256').update(seed).digest();
  let callCount = 0;
  return () => digest.readUInt16BE(2 * callCount++) / 2 ** 16;
}
