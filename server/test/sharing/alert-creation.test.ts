import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/runner.js';
import { buildReading, buildSeries, uploadReadings } from '../factories/readings.js';
import { createGrant, createPatientWithRelative, createRelative } from '../factories/sharing.js';
import { createDoctor } from '../factories/users.js';
import { listNotifications, putPushToken } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function uploadValues(patient, valuesList) {
  return uploadReadings(
    patient,
    valuesList.map((values) => buildReading(server, values)),
  );
}

describe('a current reading', () => {
  it('alerts a relative in scope once, with the patient and the reading', async () => {
    const { patient, relative } = await createPatientWithRelative(server, { scope: 'glucose' });
    const reading = buildReading(server, { glucose_mgdl: 55 });

    await Promise.all([uploadReadings(patient, [reading]), uploadReadings(patient, [reading])]);

    expect(await listNotifications(relative)).toMatchObject([
      {
        type: 'reading_alert',
        patient: { id: patient.id, name: 'Maria Alvarez' },
        reading: { ...reading, flag: 'low' },
      },
    ]);
  });

  it.each([
    { scope: 'both', values: { glucose_mgdl: 69 }, alertCount: 1 },
    { scope: 'both', values: { glucose_mgdl: 70 }, alertCount: 0 },
    { scope: 'both', values: { glucose_mgdl: 199 }, alertCount: 0 },
    { scope: 'both', values: { glucose_mgdl: 200 }, alertCount: 1 },
    { scope: 'bp', values: { kind: 'bp', systolic: 180 }, alertCount: 1 },
    { scope: 'bp', values: { glucose_mgdl: 55 }, alertCount: 0 },
    { scope: 'glucose', values: { kind: 'bp', systolic: 180 }, alertCount: 0 },
  ])(
    'gives $alertCount alerts for $values with scope $scope',
    async ({ scope, values, alertCount }) => {
      const { patient, relative } = await createPatientWithRelative(server, { scope });

      await uploadValues(patient, [values]);

      expect(await listNotifications(relative)).toHaveLength(alertCount);
    },
  );

  it('alerts every relative, but neither a doctor nor the owner', async () => {
    const { patient, relative } = await createPatientWithRelative(server);
    const [secondRelative, doctor] = [await createRelative(server), await createDoctor(server)];
    await createGrant(server, patient, secondRelative);
    await createGrant(server, patient, doctor);

    await uploadValues(patient, [{ glucose_mgdl: 55 }]);

    const inboxes = await Promise.all(
      [relative, secondRelative, doctor, patient].map(listNotifications),
    );
    expect(inboxes.map((inbox) => inbox.length)).toEqual([1, 1, 0, 0]);
  });

  it.each([
    { setting: 'notify_low_readings', remainingFlag: 'very_high' },
    { setting: 'notify_very_high_readings', remainingFlag: 'low' },
  ])('alerts only of $remainingFlag without $setting', async ({ setting, remainingFlag }) => {
    const { patient, relative } = await createPatientWithRelative(server);
    await relative.api.patch('/me').send({ [setting]: false });

    await uploadValues(patient, [{ glucose_mgdl: 55 }, { glucose_mgdl: 250 }]);

    expect(await listNotifications(relative)).toMatchObject([{ reading: { flag: remainingFlag } }]);
  });

  it.each([
    { name: 'an out-of-range reading', values: { glucose_mgdl: 5 } },
    {
      name: 'a future reading',
      values: { glucose_mgdl: 131, measured_at: '2028-02-10T12:00:00Z' },
    },
  ])('alerts although the batch has $name', async ({ values }) => {
    const { patient, relative } = await createPatientWithRelative(server);

    await uploadValues(patient, [{ glucose_mgdl: 110 }, values, { glucose_mgdl: 58 }]);

    expect(await listNotifications(relative)).toMatchObject([{ reading: { glucose_mgdl: 58 } }]);
  });

  it.each([
    { measured_at: '2027-02-01T11:00:00Z', type: 'reading_alert' },
    { measured_at: '2027-02-01T10:59:59Z', type: 'reading_summary' },
  ])('gives a $type at 12:00 if measured at $measured_at', async ({ measured_at, type }) => {
    const { patient, relative } = await createPatientWithRelative(server);

    await uploadValues(patient, [{ glucose_mgdl: 55, measured_at }]);

    expect(await listNotifications(relative)).toMatchObject([{ type }]);
  });
});

describe('earlier readings', () => {
  it('give one summary with their times', async () => {
    const { patient, relative } = await createPatientWithRelative(server);
    const lowReadings = [
      { glucose_mgdl: 61, measured_at: '2027-01-31T08:00:00.000Z' },
      { glucose_mgdl: 52, measured_at: '2027-01-29T08:00:00.000Z' },
    ];

    await uploadValues(patient, [...lowReadings, { glucose_mgdl: 118 }]);

    expect(await listNotifications(relative)).toMatchObject([
      { type: 'reading_summary', readings: lowReadings, has_more_readings: false },
    ]);
  });

  it("are filtered by the relative's scope and settings", async () => {
    const { patient, relative } = await createPatientWithRelative(server, { scope: 'glucose' });
    await relative.api.patch('/me').send({ notify_very_high_readings: false });
    const measured_at = '2027-01-31T08:00:00Z';

    await uploadValues(patient, [
      { measured_at, glucose_mgdl: 55 },
      { measured_at, glucose_mgdl: 250 },
      { measured_at, kind: 'bp', systolic: 85, diastolic: 55 },
    ]);

    expect(await listNotifications(relative)).toMatchObject([{ readings: [{ glucose_mgdl: 55 }] }]);
  });

  it.each([
    { count: 20, has_more_readings: false },
    { count: 21, has_more_readings: true },
  ])('are limited to the newest 20 of $count', async ({ count, has_more_readings }) => {
    const { patient, relative } = await createPatientWithRelative(server);
    const series = buildSeries(server, { count, intervalMinutes: 120, glucose_mgdl: 55 });

    await uploadReadings(patient, series);

    expect(await listNotifications(relative)).toMatchObject([
      { readings: series.slice(0, 20), has_more_readings },
    ]);
  });
});

describe('the push', () => {
  it('names no person or value, and carries the ids of the reading', async () => {
    const { patient, relative } = await createPatientWithRelative(server);
    await putPushToken(relative);

    const [reading] = await uploadValues(patient, [{ glucose_mgdl: 55 }]);
    await server.runDueJobs();

    const [{ id }] = await listNotifications(relative);
    expect(server.pushSender.attempts).toEqual([
      {
        id,
        deviceToken: 'device-1',
        title: 'Low glucose alert',
        body: 'Someone who shares with you has a reading that needs attention. Tap to see it.',
        channelId: 'alerts',
        data: {
          notification_id: id,
          type: 'reading_alert',
          patient_id: patient.id,
          reading_id: reading.id,
        },
        ttlSeconds: 86_400,
      },
    ]);
  });

  it.each([
    { title: 'Very high blood pressure alert', values: { kind: 'bp', systolic: 190 } },
    {
      title: 'Earlier readings',
      values: { glucose_mgdl: 55, measured_at: '2027-01-31T08:00:00Z' },
    },
  ])('has the title $title for $values', async ({ title, values }) => {
    const { patient, relative } = await createPatientWithRelative(server);
    await putPushToken(relative);

    await uploadValues(patient, [values]);
    await server.runDueJobs();

    expect(server.pushSender.attempts).toMatchObject([{ title, channelId: 'alerts' }]);
  });

  it('is sent by a job runner that was idle before the upload', async () => {
    server.clock.resetTime();
    const runner = await startJobRunner(server);
    onTestFinished(() => runner.stop());
    const { patient, relative } = await createPatientWithRelative(server);
    await putPushToken(relative);

    await uploadValues(patient, [{ glucose_mgdl: 55 }]);

    await vi.waitFor(() => expect(server.pushSender.attempts).toHaveLength(1), { timeout: 30_000 });
  });
});
