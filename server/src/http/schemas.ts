import { z } from 'zod';

// Bounds keep dates within what PostgreSQL, JavaScript and time zone data all represent.
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2200-01-01';

export const TIME_ZONE_MESSAGE = 'Choose a time zone from the list';

function isSupportedDate(isoText: string): boolean {
  return isoText >= MIN_DATE && isoText < MAX_DATE;
}

function isIanaTimeZone(name: string): boolean {
  // PostgreSQL reads abbreviations and numeric offsets differently from Intl.
  if (name !== 'UTC' && !name.includes('/')) {
    return false;
  }
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

// PostgreSQL returns ids in lower case, and services compare them as strings.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso.date().refine(isSupportedDate);
export const timeZoneSchema = z.string().refine(isIanaTimeZone, TIME_ZONE_MESSAGE);

export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedDate)
  .transform((text) => new Date(text));

export const instantOutputSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** Text that a user typed. PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Remove the unsupported characters');
}

/** Converts blank text to null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullish();
}

/** A number in a query string. Unlike `z.coerce.number()`, it does not read '' as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess((text) => (text === '' ? text : Number(text)), schema).nonoptional();
}
