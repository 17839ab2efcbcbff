import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { buildSeries, createDevice, createReadings } from '../factories/readings.js';
import { createGrant, revokeGrant } from '../factories/sharing.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function requestReport(user, patient, range = '30d') {
  return user.api.get(`/patients/${patient.id}/report`).query({ range });
}

/** Returns the text of each page, with single spaces between words. */
async function fetchPages(user, patient, range) {
  const response = await requestReport(user, patient, range).expect(200);
  const { text } = await extractText(new Uint8Array(response.body));
  return text.map((page) => page.replaceAll(/\s+/g, ' '));
}

async function renderPages(readings, { range, ...profile } = {}) {
  const patient = await createPatient(server, profile);
  await createReadings(server, patient, readings);
  return fetchPages(patient, patient, range);
}

function buildPressureSeries(daysOfMonth, times) {
  return daysOfMonth.flatMap((day) =>
    times.map((time) => ({ kind: 'bp', measured_at: `2027-01-${day}T${time}:00Z` })),
  );
}

describe('requests', () => {
  it('responds with a PDF attachment', async () => {
    const patient = await createPatient(server);

    const response = await requestReport(patient, patient, '7d');

    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename=wellnear-report-7d.pdf',
    });
  });

  it('returns 422 for an unknown range', async () => {
    const patient = await createPatient(server);

    const response = await requestReport(patient, patient, '14d');

    expect(response.status).toBe(422);
  });

  it('returns 429 for the 21st request in a minute', async () => {
    const patient = await createPatient(server);
    await Promise.all(
      Array.from({ length: 20 }, () => requestReport(patient, { id: randomUUID() }).expect(403)),
    );

    const response = await requestReport(patient, patient);

    expect(response.status).toBe(429);
  });
});

describe('access', () => {
  async function shareReadings(scope) {
    const patient = await createPatient(server, { conditions: ['Asthma'] });
    const grantee = await createPatient(server, { name: 'Luis Alvarez', units: 'mmol' });
    await createReadings(server, patient, [{ kind: 'bp' }, { glucose_mgdl: 110 }]);
    const grant = await createGrant(server, patient, grantee, { scope });
    return { patient, grantee, grant };
  }

  it.each([
    { scope: 'glucose', included: 'Overall average 6.1', excluded: /pressure|120\/78|Asthma/i },
    { scope: 'bp', included: 'Overall average 120/78', excluded: /glucose|6\.1|Asthma/i },
    { scope: 'both', included: 'Conditions: Asthma', excluded: /mg\/dL|Luis/ },
  ])("covers scope $scope in the grantee's units", async ({ scope, included, excluded }) => {
    const { patient, grantee } = await shareReadings(scope);

    const text = (await fetchPages(grantee, patient)).join(' ');

    expect(text).toContain(included);
    expect(text).not.toMatch(excluded);
  });

  it('returns 403 after the grant is revoked', async () => {
    const { patient, grantee, grant } = await shareReadings('both');
    await revokeGrant(patient, grant).expect(204);

    const response = await requestReport(grantee, patient);

    expect(response.status).toBe(403);
  });

  it('returns 403 without a grant', async () => {
    const [patient, otherUser] = [await createPatient(server), await createPatient(server)];

    const response = await requestReport(otherUser, patient);

    expect(response.status).toBe(403);
  });
});

describe('first page', () => {
  it('averages a three-day blood pressure series overall, by morning and by evening', async () => {
    const readings = ['2027-01-28', '2027-01-29', '2027-01-30'].flatMap((date) => [
      { kind: 'bp', systolic: 138, diastolic: 86, measured_at: `${date}T07:00:00Z` },
      { kind: 'bp', systolic: 134, diastolic: 84, measured_at: `${date}T07:01:00Z` },
      { kind: 'bp', systolic: 130, diastolic: 80, measured_at: `${date}T20:00:00Z` },
      { kind: 'bp', systolic: 126, diastolic: 78, measured_at: `${date}T20:01:00Z` },
    ]);

    const [page] = await renderPages(readings, { range: '7d' });

    expect(page).toContain('Last 7 days 25 Jan 2027 – 1 Feb 2027');
    expect(page).toContain('12 readings on 3 days · 4 a day');
    expect(page).toContain('The average is above goal');
    expect(page).toContain('Overall average 132/82 High 12 readings Range 126/78 – 138/86');
    expect(page).toContain('Morning 136/85 High 6 readings');
    expect(page).toContain('Evening 128/79 Normal 6 readings');
    expect(page).toContain('AHA/AMA Target:BP');
    expect(page).not.toContain('Incomplete series');
  });

  it.each([
    ['fewer than 12 readings', [28, 29, 30], ['07:00', '20:00']],
    ['fewer than 3 days', [29, 30], ['07:00', '07:01', '07:02', '20:00', '20:01', '20:02']],
    ['no evening readings', [28, 29, 30], ['07:00', '07:01', '13:00', '13:01']],
  ])('labels a series with %s as incomplete', async (reason, daysOfMonth, times) => {
    const [page] = await renderPages(buildPressureSeries(daysOfMonth, times));

    expect(page).toContain(`Incomplete series: ${reason}.`);
  });

  it.each([
    [89, 60, 'The average is low'],
    [129, 79, 'The average is within goal'],
    [129, 80, 'The average is above goal'],
    [180, 90, 'The average is far above goal (130/80 or more). 1 very high reading.'],
  ])('interprets a mean of %d/%d', async (systolic, diastolic, expectedText) => {
    const [page] = await renderPages([{ kind: 'bp', systolic, diastolic }]);

    expect(page).toContain(expectedText);
  });

  it('summarizes glucose by meal context and counts the lows', async () => {
    const [page] = await renderPages([
      { glucose_mgdl: 90, meal_context: 'fasting' },
      { glucose_mgdl: 130, meal_context: 'fasting' },
      { glucose_mgdl: 55 },
      { glucose_mgdl: 49 },
    ]);

    expect(page).toContain('Fasting 110 High 2 readings Range 90 – 130');
    expect(page).toContain('After meal – No readings');
    expect(page).toContain('2 lows below 70 mg/dL, including 1 very low (level 2). Lowest: 49');
  });

  it('assigns glucose to bands by the displayed value', async () => {
    const values = [53.4, 53.5, 69.4, 69.5, 100, 120, 180.4, 180.5, 250.4, 250.5];

    const [page] = await renderPages(values.map((value) => ({ glucose_mgdl: value })));

    expect(page).toContain('Above 250 1 10% 181–250 2 20% 70–180 4 40% 54–69 2 20% Below 54 1 10%');
  });

  it('does not round a rare low to 0%', async () => {
    const [page] = await renderPages([
      ...buildSeries(server, { count: 300 }),
      { glucose_mgdl: 50 },
    ]);

    expect(page).toContain('70–180 300 >99% 54–69 0 0% Below 54 1 <1%');
  });

  it('counts local days', async () => {
    const [page] = await renderPages([
      { measured_at: '2027-01-20T08:00:00-08:00', utc_offset_minutes: -480 },
      { measured_at: '2027-01-20T23:00:00-08:00', utc_offset_minutes: -480, glucose_mgdl: 250 },
    ]);

    expect(page).toContain('2 readings on 1 day');
  });

  it.each(['José Müller-Ødegård', 'Łucja Żółć Şahin', 'Nguyễn Thị Hồng', 'Ελένη Жукова'])(
    'prints the name %s',
    async (name) => {
      const [page] = await renderPages([], { name });

      expect(page).toContain(`${name} Born 1958 · Female`);
    },
  );

  it('is the only page when there are no readings', async () => {
    const pages = await renderPages([], { birth_year: null, sex: null });

    expect(pages).toEqual([
      expect.stringContaining('Maria Alvarez Blood pressure No readings in this period'),
    ]);
  });

  it('names the last reading before an empty range', async () => {
    const [page] = await renderPages([{ kind: 'bp', measured_at: '2026-11-03T08:00:00Z' }]);

    expect(page).toContain('The last one was 120/78 mmHg on 3 Nov 2026.');
  });

  it('is the only page for all time', async () => {
    const readings = buildSeries(server, { count: 400, intervalMinutes: 24 * 60 });

    const pages = await renderPages(readings, { range: 'all' });

    expect(pages).toEqual([expect.stringContaining('400 readings on 400 days')]);
  });
});

describe('reading tables', () => {
  it('lists the range newest first, with local time, source and note', async () => {
    const patient = await createPatient(server);
    const device = await createDevice(server, patient);
    await createReadings(server, patient, [
      { measured_at: '2027-01-01T08:00:00Z' },
      { measured_at: '2027-01-11T01:00:00Z', utc_offset_minutes: -210, note: 'After a walk' },
      { meal_context: 'fasting', source: 'device', device_id: device.id },
    ]);

    const [summary, table] = await fetchPages(patient, patient);

    expect(summary).toContain('1 from a meter · 1 manual or imported');
    expect(table).toContain('2 readings, newest first');
    expect(table).toContain(
      '1 Feb 2027 12:00 110 High Fasting FORA 6 Connect 10 Jan 2027 21:30 110 Normal Random Manual After a walk',
    );
  });

  it('repeats the header and numbers each page', async () => {
    const [, ...tablePages] = await renderPages(buildSeries(server, { count: 60 }));

    expect(tablePages).toEqual([
      expect.stringMatching(/Date Time mg\/dL .* Maria Alvarez .* Page 2 of 3$/),
      expect.stringMatching(/Date Time mg\/dL .* Maria Alvarez .* Page 3 of 3$/),
    ]);
    expect(tablePages.join().match(/Manual/g)).toHaveLength(60);
  });

  it.each([
    ['words', 'QQQQ '.repeat(200), 800],
    ['line breaks', 'Q\n'.repeat(500), 500],
    ['one word', 'Q'.repeat(1000), 1000],
  ])('fits a longest note of %s on one page', async (_description, note, letterCount) => {
    const pages = await renderPages([{ note }]);

    expect(pages).toHaveLength(2);
    expect(pages[1].match(/Q/g)).toHaveLength(letterCount);
  });

  it.each([
    { count: 26_000, note: null, expected: 'The newest 1,000 of 26,000 readings' },
    { count: 51, note: 'Q'.repeat(1000), expected: 'The newest 50 of 51 readings' },
  ])('states that it lists only a part of $count readings', async ({ count, note, expected }) => {
    const readings = buildSeries(server, { count, note, intervalMinutes: 4 });

    const [, table] = await renderPages(readings, { range: '90d' });

    expect(table).toContain(`${expected}. The summary covers all of them.`);
  });
});
