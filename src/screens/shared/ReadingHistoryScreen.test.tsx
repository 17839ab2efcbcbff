import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  openScreen,
  pressButton,
  setOnline,
} from '../../../test/actions';
import { buildBloodPressure, buildReading, buildSeries } from '../../../test/factories/readings';
import { buildSharedPatient } from '../../../test/factories/sharing';
import { listRowLabels } from '../../../test/readingActions';
import { renderApp } from '../../../test/renderApp';
import { listStoredTexts } from '../../../test/storage';

const OTHER_PATIENT = { patientId: 'patient-2' };

async function renderHistory(options, params?) {
  const app = await renderApp({ sharedPatients: [buildSharedPatient()], ...options });
  await openScreen('ReadingHistory', params);
  return app;
}

function revokeAccess(api) {
  api.setError('GET /patients/:id/readings', 403, 'forbidden');
  api.setError('GET /shared-patients/:id', 403, 'forbidden');
}

it('groups and shows a reading in its own local time', async () => {
  const reading = buildReading({ measured_at: '2027-01-10T01:30:00.000Z', utc_offset_minutes: 60 });

  await renderHistory({ readings: [reading] });

  expect(screen.getByRole('heading', { name: 'Sun, Jan 10' })).toBeVisible();
  expect(listRowLabels()).toEqual(['Glucose, 110 mg/dL, Normal, 2:30 AM (local time)']);
});

it('filters by kind', async () => {
  await renderHistory({ readings: [buildReading(), buildBloodPressure({ pulse: 72 })] });

  await chooseOption('Blood pressure');

  expect(listRowLabels()).toEqual(['Blood pressure, 128/82 mmHg, High, 8:00 AM, Pulse 72']);
});

it('loads the next page', async () => {
  await renderHistory({ readings: buildSeries(52) });

  await pressButton('Show more');

  expect(listRowLabels()).toHaveLength(52);
});

it('deletes with the swipe action, offline too', async () => {
  const readings = [buildReading()];
  const { api } = await renderHistory({ readings });
  await setOnline(api, false);

  await pressButton('Delete 110 mg/dL');
  await pressButton('Delete');
  expect(listRowLabels()).toEqual([]);

  await setOnline(api, true);
  expect(readings).toEqual([]);
});

describe('of another patient', () => {
  it('has neither a delete action nor a filter for one readable kind', async () => {
    const sharedPatients = [buildSharedPatient({ scope: 'glucose' })];

    await renderHistory({ readings: [buildReading()], sharedPatients }, OTHER_PATIENT);

    expect(listRowLabels()).toHaveLength(1);
    expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('names the patient', async () => {
    await renderHistory({}, OTHER_PATIENT);

    expect(screen.getByText('George Tanaka')).toBeVisible();
  });

  it('is not stored on the phone', async () => {
    const reading = buildReading();

    await renderHistory({ readings: [reading] }, OTHER_PATIENT);

    expect((await listStoredTexts()).join()).not.toContain(reading.id);
  });

  it('removes the readings of a kind that leaves the scope', async () => {
    const readings = [buildReading(), buildBloodPressure()];
    const sharedPatients = [buildSharedPatient()];
    await renderHistory({ readings, sharedPatients }, OTHER_PATIENT);

    readings.pop();
    sharedPatients[0] = buildSharedPatient({ scope: 'glucose' });
    await advanceTime(8000);

    expect(listRowLabels()).toEqual(['Glucose, 110 mg/dL, Normal, 8:00 AM']);
  });

  it('shows "Access removed" within 5 s of a revocation', async () => {
    const { api } = await renderHistory({ readings: [buildReading()] }, OTHER_PATIENT);
    revokeAccess(api);

    await advanceTime(5000);

    expect(screen.getByText('Access removed')).toBeVisible();
    expect(listRowLabels()).toEqual([]);
  });

  it('shows only "Access removed" as soon as a request gets a 403', async () => {
    const { api } = await renderHistory({ readings: [buildReading()] }, OTHER_PATIENT);
    revokeAccess(api);

    await chooseOption('Glucose');

    expect(screen.getByText('Access removed')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
