import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, openScreen, pressButton, setOnline } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { buildReading } from '../../../test/factories/readings';
import { buildSharedPatient } from '../../../test/factories/sharing';
import { renderApp } from '../../../test/renderApp';

async function renderDetail(overrides, { patientId, ...options } = {}) {
  const readings = [buildReading(overrides)];
  const sharedPatients = [buildSharedPatient()];
  const { api } = await renderApp({ readings, sharedPatients, ...options });
  await openScreen('ReadingDetail', { readingId: readings[0].id, patientId });
  return { api, readings, sharedPatients };
}

it('shows the device and note of a device reading', async () => {
  await renderDetail({ source: 'device', device_name: 'FORA 6 Connect', note: 'After a walk' });

  for (const text of ['Synced from a meter', 'FORA 6 Connect', 'After a walk']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('offers to delete a device reading, but not to edit it', async () => {
  await renderDetail({ source: 'device' });

  expect(screen.getByText('Delete reading')).toBeVisible();
  expect(screen.queryByText('Edit reading')).toBeNull();
});

it('names an import as the source', async () => {
  await renderDetail({ import_id: 'import-1' });

  expect(screen.getByText('Imported')).toBeVisible();
});

it('shows an offline edit at once and uploads it on reconnect', async () => {
  const { api, readings } = await renderDetail();
  await setOnline(api, false);

  await pressButton('Edit reading');
  await fillField('Glucose', '210');
  await pressButton('Save reading');
  expect(screen.getByText('Very high')).toBeVisible();

  await setOnline(api, true);
  expect(readings).toMatchObject([{ glucose_mgdl: 210 }]);
});

it('says that a reading was deleted on another phone', async () => {
  await renderApp();

  await openScreen('ReadingDetail', { readingId: 'deleted-reading' });

  expect(screen.getByText('This reading was deleted')).toBeVisible();
});

describe('of another patient', () => {
  const patientId = 'patient-2';

  it('is read-only, in the viewer’s units and the patient’s time', async () => {
    const overrides = { measured_at: '2027-01-10T06:30:00.000Z', utc_offset_minutes: 60 };

    await renderDetail(overrides, { patientId, user: buildPatient({ units: 'mmol' }) });

    expect(screen.getByText('6.1')).toBeVisible();
    expect(screen.getByText('Sun, Jan 10, 7:30 AM (their time)')).toBeVisible();
    expect(screen.queryByText(/(Edit|Delete) reading/)).toBeNull();
  });

  it('shows the relative’s guidance for a current low', async () => {
    await renderDetail(
      { glucose_mgdl: 55, measured_at: '2027-02-01T15:05:00.000Z' },
      { patientId },
    );

    expect(screen.getByText(/give nothing by mouth/)).toBeVisible();
  });

  it('is hidden when its kind leaves the scope', async () => {
    const { sharedPatients } = await renderDetail({}, { patientId });

    sharedPatients[0] = buildSharedPatient({ scope: 'bp' });
    await advanceTime(6000);

    expect(screen.getByText('This reading is no longer available')).toBeVisible();
  });

  it('shows "Access removed" after a 403', async () => {
    const { api } = await renderApp();
    api.setError('GET /shared-patients/:id', 403, 'forbidden');

    await openScreen('ReadingDetail', { readingId: 'reading-1', patientId });

    expect(screen.getByText('Access removed')).toBeVisible();
  });
});
