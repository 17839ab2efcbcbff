import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildReading, buildSeries } from '../../../test/factories/readings';
import { REJECTED_NOTE } from '../../../test/fakeApi/readingHandlers';
import { failNextStorageCall, listStoredTexts } from '../../../test/storage';
import {
  dropRequest,
  dropResponse,
  respondWithStatus,
  runBeforeResponse,
  TestPhone,
} from '../../../test/TestPhone';
import { deleteReading } from '../../services/readings';

const reading = buildReading({ glucose_mgdl: 45 });
const editedReading = buildReading({ id: reading.id, glucose_mgdl: 145 });

let phone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function listBatches() {
  return phone.apis.maria.getRequests('POST /readings/batch').map(({ body }) => body.readings);
}

describe('a long queue', () => {
  it('uploads in order and in batches after a restart', async () => {
    const readings = buildSeries(1200);
    await phone.enqueue('createReading', ...readings);
    await phone.restart();

    await phone.upload();

    expect(listBatches().map((batch) => batch.length)).toEqual([500, 500, 200]);
    expect(phone.serverReadings.maria).toEqual(readings);
    expect(await listStoredTexts('upload-queue')).toEqual([]);
  });

  it('stores 5,000 readings in values below 1 kB and 2.5 MB in total', async () => {
    await phone.enqueue('createReading', ...buildSeries(5000));

    const texts = await listStoredTexts('upload-queue');
    expect(Math.max(...texts.map((text) => text.length))).toBeLessThan(1000);
    expect(texts.join('').length).toBeLessThan(2_500_000);
  });

  it('keeps every one of several concurrent additions', async () => {
    await Promise.all(buildSeries(3).map((item) => phone.enqueue('createReading', item)));

    await phone.restart();

    expect(phone.queue.entries).toHaveLength(3);
  });
});

describe('a failed upload', () => {
  it.each([
    ['a lost request', dropRequest],
    ['a lost response', dropResponse],
    ['a 404 from a proxy', respondWithStatus(404)],
    ['a 429', respondWithStatus(429)],
    ['a 500', respondWithStatus(500)],
    ['the page of a captive portal', async () => ({ status: 200, data: '<html>' })],
    ['a response without results', async () => ({ status: 200, data: { results: [] } })],
  ])('stores the reading once after %s', async (_name, interceptor) => {
    await phone.enqueue('createReading', reading);

    const outcomes = [await phone.upload(interceptor), await phone.upload()];

    expect(outcomes).toEqual([false, true]);
    expect(phone.serverReadings.maria).toEqual([reading]);
  });

  it('resumes when the user signs in again after a 401', async () => {
    await phone.enqueue('createReading', reading);
    await phone.upload(respondWithStatus(401));
    expect(phone.userId).toBeUndefined();

    await phone.signIn('maria');
    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([reading]);
  });
});

describe('another user', () => {
  it('neither sees nor uploads the queue', async () => {
    await phone.enqueue('createReading', reading);

    await phone.signIn('george');
    await phone.upload();

    expect(phone.queue.entries).toEqual([]);
    expect(phone.serverReadings).toEqual({ maria: [], george: [] });
  });

  it('does not receive the rest of an upload that is under way', async () => {
    await phone.enqueue('createReading', reading);
    await phone.enqueue('updateReading', editedReading);

    await phone.upload(runBeforeResponse(() => phone.signIn('george')));

    expect(phone.serverReadings).toEqual({ maria: [editedReading], george: [] });
  });
});

describe.each([
  { type: 'updateReading', expected: [editedReading] },
  { type: 'deleteReading', expected: [] },
])('$type', ({ type, expected }) => {
  beforeEach(() => phone.enqueue('createReading', reading));

  it('keeps the queued value from reaching the server', async () => {
    await phone.enqueue(type, editedReading);

    await phone.upload();

    expect(listBatches().flat()).not.toContainEqual(expect.objectContaining({ glucose_mgdl: 45 }));
    expect(phone.serverReadings.maria).toEqual(expected);
  });

  it('applies to a reading that is uploading', async () => {
    await phone.upload(runBeforeResponse(() => phone.enqueue(type, editedReading)));

    expect(phone.serverReadings.maria).toEqual(expected);
  });

  it('applies to a reading whose upload response was lost', async () => {
    await phone.upload(dropResponse);
    await phone.enqueue(type, editedReading);

    await phone.upload();

    expect(phone.serverReadings.maria).toEqual(expected);
  });

  it('is not undone by a repeated creation', async () => {
    await phone.enqueue(type, editedReading);
    await phone.enqueue('createReading', reading);

    await phone.upload();

    expect(phone.serverReadings.maria).toEqual(expected);
  });
});

describe('an edit of a reading that no longer exists', () => {
  it('is dropped after a deletion on another phone', async () => {
    await phone.enqueue('createReading', reading);
    await phone.upload();
    await deleteReading(reading, 'maria');
    await phone.enqueue('updateReading', editedReading);

    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([]);
    expect(phone.queue.entries).toEqual([]);
  });

  it('is dropped after its import was undone', async () => {
    await phone.enqueue('updateReading', buildReading({ import_id: 'import-1' }));

    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([]);
    expect(phone.queue.entries).toEqual([]);
  });
});

describe('a rejection', () => {
  const rejectedReading = { ...reading, note: REJECTED_NOTE };

  it('stays stored with its reason and blocks no other reading', async () => {
    await phone.enqueue(
      'createReading',
      buildReading({ glucose_mgdl: 110 }),
      rejectedReading,
      buildReading({ glucose_mgdl: 58 }),
    );

    await phone.upload();
    await phone.restart();

    expect(phone.serverReadings.maria).toMatchObject([{ glucose_mgdl: 110 }, { glucose_mgdl: 58 }]);
    expect(phone.queue.entries).toMatchObject([{ rejection: 'The time cannot be in the future' }]);
  });

  it('of an edit leaves the uploaded values unchanged', async () => {
    await phone.enqueue('createReading', reading);
    await phone.upload();
    await phone.enqueue('updateReading', rejectedReading);

    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([reading]);
    expect(phone.queue.entries).toMatchObject([{ rejection: 'The time cannot be in the future' }]);
  });

  it('ends when the user corrects the reading', async () => {
    await phone.enqueue('createReading', rejectedReading);
    await phone.upload();
    await phone.enqueue('updateReading', editedReading);

    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([editedReading]);
    expect(phone.queue.entries).toEqual([]);
  });
});

describe('unreadable storage', () => {
  it.each([
    ['invalid JSON', '{"version":1,"val'],
    ['a later format', '{"version":2,"value":{}}'],
  ])('keeps an entry with %s and uploads new ones', async (_name, text) => {
    await AsyncStorage.setItem('users/maria/upload-queue/1', text);
    await phone.restart();

    await phone.enqueue('createReading', reading);
    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([reading]);
    expect(await listStoredTexts('upload-queue')).toEqual([text]);
    expect(phone.queue.hasUnreadableEntries).toBe(true);
  });

  it('sends the older entries first after a transient read error', async () => {
    const laterReading = buildReading();
    await phone.enqueue('createReading', reading);
    failNextStorageCall('getAllKeys');
    failNextStorageCall('getAllKeys');
    await phone.restart();
    expect(phone.queue).toMatchObject({ entries: [], hasUnreadableEntries: true });

    await phone.enqueue('createReading', laterReading);
    await phone.upload();

    expect(phone.serverReadings.maria).toEqual([reading, laterReading]);
  });
});
