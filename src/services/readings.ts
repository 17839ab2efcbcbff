import { sendRequest } from './apiClient';
import { downloadFile } from './download';
import type { Reading, ReadingChanges, ReadingInput } from './schema.generated';
import type { QueryParams } from './types';

export function fetchReadings(
  id: string,
  query: QueryParams<'get', '/patients/{id}/readings'>,
  signal: AbortSignal,
) {
  return sendRequest('get', '/patients/{id}/readings', { path: { id }, query, signal });
}

export function fetchReading(id: string, readingId: string, signal: AbortSignal) {
  const path = { id, reading_id: readingId };
  return sendRequest('get', '/patients/{id}/readings/{reading_id}', { path, signal });
}

export function fetchLatestReadings(id: string, signal: AbortSignal) {
  return sendRequest('get', '/patients/{id}/latest-readings', { path: { id }, signal });
}

export function fetchTrend(
  id: string,
  query: QueryParams<'get', '/patients/{id}/trends'>,
  signal: AbortSignal,
) {
  return sendRequest('get', '/patients/{id}/trends', { path: { id }, query, signal });
}

/** Resolves to the number of readings in the file. */
export async function downloadExport(onChunk: (bytes: Uint8Array) => void): Promise<number> {
  const headers = await downloadFile('/readings/export', onChunk);
  return Number(headers.get('X-Row-Count'));
}

// The writes take the owner's token, because another user may sign in during an upload.

export function uploadReadings(readings: Reading[], token: string) {
  const body = { readings: readings.map(convertToInput) };
  return sendRequest('post', '/readings/batch', { body, token });
}

export function updateReading(reading: Reading, token: string) {
  const body = getEditableFields(reading);
  return sendRequest('patch', '/readings/{id}', { path: { id: reading.id }, body, token });
}

export function deleteReading({ id, device_id }: Reading, token: string) {
  const query = { device_id: device_id ?? undefined };
  return sendRequest('delete', '/readings/{id}', { path: { id }, query, token });
}

function convertToInput(reading: Reading): ReadingInput {
  const { id, kind, source, device_id } = reading;
  return { id, kind, source, device_id, ...getEditableFields(reading) };
}

function getEditableFields(reading: Reading): Required<ReadingChanges> {
  return {
    glucose_mgdl: reading.glucose_mgdl,
    systolic: reading.systolic,
    diastolic: reading.diastolic,
    pulse: reading.pulse,
    meal_context: reading.meal_context,
    measured_at: reading.measured_at,
    utc_offset_minutes: reading.utc_offset_minutes,
    note: reading.note,
  };
}
