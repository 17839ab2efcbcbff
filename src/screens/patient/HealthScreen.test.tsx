import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, setForeground, setOnline } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import {
  buildBloodPressure,
  buildReading,
  buildSeries,
  buildTrend,
} from '../../../test/factories/readings';
import { REJECTED_NOTE } from '../../../test/fakeApi/readingHandlers';
import {
  addGlucose,
  deleteReading,
  listRowLabels,
  renderHealth,
  restartOnHealth,
} from '../../../test/readingActions';
import { listStoredTexts } from '../../../test/storage';
import { appendOperations } from '../../store/uploadQueue/storage';

const USER_ID = buildPatient().id;
const BATCH_ROUTE = 'POST /readings/batch';
const LIST_ROUTE = 'GET /patients/:id/readings';

function storeQueuedReadings(readings) {
  return appendOperations(
    USER_ID,
    readings.map((reading) => ({ type: 'createReading', reading })),
  );
}

describe('latest values', () => {
  it('shows the empty state without readings', async () => {
    await renderHealth();

    expect(screen.getByText('No readings yet – pair a device or add one.')).toBeVisible();
  });

  it('shows each kind with its flag and age', async () => {
    const bloodPressure = buildBloodPressure({ measured_at: '2027-01-29T15:10:00.000Z' });

    await renderHealth({ readings: [buildReading(), bloodPressure] });

    expect(screen.getByRole('button', { name: '2 h ago' })).toHaveTextContent(/110mg\/dL.*Normal/);
    expect(screen.getByRole('button', { name: '3 days ago' })).toHaveTextContent(
      /128\/82mmHg.*High/,
    );
  });

  it('falls back to the previous reading after an offline deletion', async () => {
    const previous = buildReading({ glucose_mgdl: 95, measured_at: '2027-01-31T13:00:00.000Z' });
    const { api } = await renderHealth({ readings: [buildReading(), previous] });
    await setOnline(api, false);

    await deleteReading(/^Glucose, 110/);

    expect(screen.getByRole('button', { name: '1 day ago' })).toHaveTextContent(/95mg\/dL/);
  });

  it('shows guidance until a low reading is an hour old', async () => {
    await renderHealth({
      readings: [buildReading({ glucose_mgdl: 60, measured_at: '2027-02-01T14:11:00.000Z' })],
    });
    expect(screen.getByText('Your blood sugar is low')).toBeVisible();

    await advanceTime(120_000);

    expect(screen.queryByText('Your blood sugar is low')).toBeNull();
  });
});

describe('upload', () => {
  it('starts on reconnect, after a restart', async () => {
    const readings = [];
    const { api, adapters } = await renderHealth({ readings });
    await setOnline(api, false);
    await addGlucose('104');
    await addGlucose('118');
    await restartOnHealth(adapters);
    expect(screen.getByText('2 waiting to upload')).toBeVisible();

    await setOnline(api, true);

    expect(readings).toMatchObject([{ glucose_mgdl: 104 }, { glucose_mgdl: 118 }]);
    expect(screen.queryByText(/waiting to upload/i)).toBeNull();
  });

  it.each([
    [1, 1],
    [3, 2],
    [7, 3],
    [63, 6],
    [123, 7],
    [183, 8],
  ])('has been attempted, after %d s of failures, %d times', async (seconds, expected) => {
    const { api } = await renderHealth();
    api.setError(BATCH_ROUTE, 500, 'internal_error');
    await addGlucose('104');

    await advanceTime(seconds * 1000);

    expect(api.getRequests(BATCH_ROUTE)).toHaveLength(expected);
  });

  it('starts on return to the foreground', async () => {
    const readings = [];
    const { api } = await renderHealth({ readings });
    api.failure = 'offline';
    await addGlucose('104');
    await setForeground(false);
    api.failure = undefined;

    await setForeground(true);

    expect(readings).toHaveLength(1);
  });

  it('keeps the reading visible when the refetch fails, also after a restart', async () => {
    const { api, adapters } = await renderHealth();
    api.setError(LIST_ROUTE, 500, 'internal_error');

    await addGlucose('104');
    await restartOnHealth(adapters);

    expect(listRowLabels()).toEqual(['Glucose, 104 mg/dL, Normal, Today, 10:10 AM']);
  });

  it('does not count a reading that was added and deleted offline', async () => {
    const { api } = await renderHealth();
    await setOnline(api, false);
    await addGlucose('104');
    await addGlucose('118');

    await deleteReading(/^Glucose, 118/);

    expect(screen.getByText('1 waiting to upload')).toBeVisible();
  });

  it('clears the counter and shows the reason when one reading is rejected', async () => {
    await storeQueuedReadings([
      buildReading(),
      buildReading({ note: REJECTED_NOTE }),
      buildReading({ glucose_mgdl: 58 }),
    ]);

    await renderHealth();

    expect(screen.getByText('The time cannot be in the future')).toBeVisible();
    expect(screen.queryByText(/waiting to upload/i)).toBeNull();
    expect(listRowLabels()).toHaveLength(3);
  });

  it('sends a rejected reading again on request', async () => {
    await storeQueuedReadings([buildReading({ note: REJECTED_NOTE })]);
    const { api } = await renderHealth();

    await pressButton('1 reading couldn’t be uploaded');
    await pressButton('Try uploading again');

    expect(api.getRequests(BATCH_ROUTE)).toHaveLength(2);
  });

  it('reports a queue entry that cannot be read', async () => {
    await AsyncStorage.setItem(`users/${USER_ID}/upload-queue/1`, '{');

    await renderHealth();

    expect(screen.getByText('Some unsent readings couldn’t be opened')).toBeVisible();
  });
});

describe('cache', () => {
  it('opens Health without a request', async () => {
    const reading = buildReading();
    const { api, adapters } = await renderHealth({
      readings: [reading],
      trend: buildTrend(reading),
    });
    const handler = jest.fn();
    api.setHandler(LIST_ROUTE, handler);
    api.setHandler('GET /patients/:id/trends', handler);

    await restartOnHealth(adapters);

    expect(screen.getByRole('img', { name: /Average 110/ })).toBeVisible();
    expect(handler).not.toHaveBeenCalled();
  });

  it('opens Health offline a week later', async () => {
    const { api, adapters } = await renderHealth({ readings: [buildReading()] });
    await setOnline(api, false);
    jest.setSystemTime(new Date('2027-02-08T15:10Z'));

    await restartOnHealth(adapters);

    expect(listRowLabels()).toEqual(['Glucose, 110 mg/dL, Normal, Mon, Feb 1, 8:00 AM']);
  });

  it('stays below 50 kB after an upload of 1,000 readings without a refetch', async () => {
    const { api, adapters } = await renderHealth();
    api.setError(LIST_ROUTE, 500, 'internal_error');
    await storeQueuedReadings(buildSeries(1000));

    await restartOnHealth(adapters);

    expect((await listStoredTexts()).join('').length).toBeLessThan(50_000);
  });

  it('is replaced by a request when it is damaged', async () => {
    await AsyncStorage.setItem(`users/${USER_ID}/reading-cache/list/all`, '{');

    await renderHealth({ readings: [buildReading()] });

    expect(listRowLabels()).toHaveLength(1);
  });
});
