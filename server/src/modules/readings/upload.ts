import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { FieldErrors } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { getFieldErrors, getIssueMessage } from '../../http/validation.js';
import { createAlerts } from '../alerts/creation.js';
import { listDeviceIds } from '../devices/service.js';
import { lockUser } from '../users/lock.js';
import { insertReadings, type NewReading } from './insert.js';
import { readingInputSchema, type UploadResult } from './schemas.js';
import { validateReading } from './validation.js';

/** `id` is spelled as the client sent it, and is empty if the client sent none. */
type BatchItem = { id: string; reading: NewReading } | { id: string; fieldErrors: FieldErrors };

const itemIdSchema = z.compile(z.object({ id: z.string() }).catch({ id: '' }));
const itemSchema = z.compile(readingInputSchema);

/** Returns one result for each element of `inputs`, in the same order. */
export function uploadReadings(context: UserContext, inputs: unknown[]): Promise<UploadResult[]> {
  const { db, now, user } = context;
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const deviceIds = await listDeviceIds(tx, user.id);
    const items = inputs.map((input) => parseItem(context, input, deviceIds));
    const validReadings = items.flatMap((item) => ('reading' in item ? [item.reading] : []));
    const distinctReadings = uniqBy(validReadings, (reading) => reading.id);
    const createdReadings = await insertReadings(tx, user.id, distinctReadings, now);
    await createAlerts(tx, user.id, createdReadings, now);
    return buildResults(items, createdReadings);
  });
}

function parseItem(context: UserContext, input: unknown, deviceIds: string[]): BatchItem {
  const { id } = itemIdSchema.parse(input);
  const { data: reading, error } = itemSchema.safeParse(input, { error: getIssueMessage });
  if (error !== undefined) {
    return { id, fieldErrors: getFieldErrors(error) };
  }
  const fieldErrors = {
    ...validateReading(context, reading),
    ...validateSource(reading, deviceIds),
  };
  return Object.keys(fieldErrors).length > 0 ? { id, fieldErrors } : { id, reading };
}

function validateSource({ source, device_id }: NewReading, deviceIds: string[]): FieldErrors {
  if (source === 'manual') {
    return device_id ? { device_id: 'A manual reading has no device' } : {};
  }
  return device_id && deviceIds.includes(device_id) ? {} : { device_id: 'Pair this device again' };
}

function buildResults(items: BatchItem[], createdReadings: NewReading[]): UploadResult[] {
  const unreportedIds = new Set(createdReadings.map((reading) => reading.id));
  return items.map((item) => {
    if ('fieldErrors' in item) {
      return { id: item.id, status: 'rejected', field_errors: item.fieldErrors };
    }
    // Of several items with one id, only the first is reported as created.
    const isCreated = unreportedIds.delete(item.reading.id);
    return { id: item.id, status: isCreated ? 'created' : 'duplicate' };
  });
}
