import { buildReading, buildTrend } from '../factories/readings';
import { FakeApiError } from './FakeApi';

const PAGE_SIZE = 50;

/** The fake rejects a reading that has this note. */
export const REJECTED_NOTE = 'rejected';
const FIELD_ERRORS = { measured_at: 'The time cannot be in the future' };

/** Writes change the `readings` array in place, so a test can assert on it. */
export function createReadingHandlers({ readings = [], trend = buildTrend() }) {
  const usedIds = new Set(readings.map(({ id }) => id));

  function listReadings(kind?) {
    return readings
      .filter((reading) => kind === undefined || reading.kind === kind)
      .sort((first, second) => Date.parse(second.measured_at) - Date.parse(first.measured_at));
  }

  function getReading(id) {
    const reading = readings.find((candidate) => candidate.id === id);
    if (reading === undefined) {
      throw new FakeApiError(404, 'not_found');
    }
    return reading;
  }

  function storeReading(input) {
    if (input.note === REJECTED_NOTE) {
      return { id: input.id, status: 'rejected', field_errors: FIELD_ERRORS };
    }
    if (usedIds.has(input.id)) {
      return { id: input.id, status: 'duplicate' };
    }
    usedIds.add(input.id);
    readings.push(buildReading(input));
    return { id: input.id, status: 'created' };
  }

  return {
    'POST /readings/batch': ({ body }) => ({ results: body.readings.map(storeReading) }),
    'PATCH /readings/:id': ({ params, body }) => {
      const index = readings.indexOf(getReading(params.id));
      if (body.note === REJECTED_NOTE) {
        throw new FakeApiError(422, 'invalid_input', FIELD_ERRORS);
      }
      readings[index] = buildReading({ ...readings[index], ...body });
      return readings[index];
    },
    'DELETE /readings/:id': ({ params }) => {
      usedIds.add(params.id);
      const index = readings.findIndex(({ id }) => id === params.id);
      if (index !== -1) {
        readings.splice(index, 1);
      }
    },
    'GET /readings/export': () => ({
      headers: { 'X-Row-Count': String(readings.length) },
      chunks: readings.map((reading) => `${reading.glucose_mgdl}\n`),
    }),
    'GET /patients/:id/readings': ({ query }) => {
      const items = listReadings(query.kind);
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        items: items.slice(startIndex, endIndex),
        next_cursor: endIndex < items.length ? String(endIndex) : null,
      };
    },
    'GET /patients/:id/readings/:readingId': ({ params }) => getReading(params.readingId),
    'GET /patients/:id/latest-readings': () => ({
      kinds: ['glucose', 'bp'],
      glucose: listReadings('glucose')[0] ?? null,
      bp: listReadings('bp')[0] ?? null,
    }),
    'GET /patients/:id/trends': () => trend,
  };
}
