import { createReadings } from '../../server/test/factories/readings';
import { createBooking } from '../../server/test/factories/scheduling';
import { createPatientWithRelative, createRelative } from '../../server/test/factories/sharing';
import { createPatient } from '../../server/test/factories/users';
import { chooseOption, fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { deliverNotifications, waitForFirstPoll } from '../support/notifications';
import { addGlucose, openHealth } from '../support/readings';

test('a relative sees only glucose, until the patient revokes the grant', async ({
  openApp,
  server,
}) => {
  const patient = await createPatient(server);
  await createReadings(server, patient, [{ glucose_mgdl: 112 }, { kind: 'bp' }]);
  const patientPage = await openHealth(openApp, patient);
  await pressButton(patientPage, 'Sharing');
  await pressButton(patientPage, 'Invite');
  await chooseOption(patientPage, 'Glucose');
  await pressButton(patientPage, 'Create invite code');
  const code = await patientPage.getByLabel(/^Invite code/).textContent();

  const relativePage = await openApp(await createRelative(server));
  await openTab(relativePage, 'Account');
  await pressButton(relativePage, 'Enter an invite code');
  await fillField(relativePage, 'Invite code', `Please use the code ${code} today.`);
  await pressButton(relativePage, 'View readings');
  await expect(relativePage.getByRole('button', { name: 'Glucose, 112 mg/dL' })).toBeVisible();
  await expect(relativePage.getByText(/mmHg|Blood pressure/)).toHaveCount(0);

  await deliverNotifications(patientPage, server);
  await pressButton(patientPage, 'View sharing');
  await pressButton(patientPage, 'Revoke access for Elena Ortiz');
  await pressButton(patientPage, 'Stop sharing');

  await expect(getVisibleText(relativePage, 'Access removed')).toBeVisible({ timeout: 10_000 });
  await expect(relativePage.getByText('112', { exact: true })).toHaveCount(0);
});

test('a low value that the patient types alerts the relative', async ({ openApp, server }) => {
  const { patient, relative } = await createPatientWithRelative(server, { scope: 'glucose' });
  const relativePage = await openApp(relative);
  await waitForFirstPoll(relativePage);
  const patientPage = await openHealth(openApp, patient);

  const uploadResponse = patientPage.waitForResponse('**/readings/batch');
  await addGlucose(patientPage, '55');
  await uploadResponse;
  await deliverNotifications(relativePage, server);
  await expect(relativePage.getByRole('alert')).toContainText('Low glucose alert');
  await expect(relativePage.getByRole('alert')).toContainText('55 mg/dL');
  await pressButton(relativePage, 'View reading');

  await expect(getVisibleText(relativePage, 'Maria Alvarez', { exact: true })).toBeVisible();
  await expect(getVisibleText(relativePage, 'Their blood sugar is low')).toBeVisible();
});

test("a relative in another time zone sees the patient's date and time", async ({
  openApp,
  server,
}) => {
  const { patient, relative } = await createPatientWithRelative(server);
  await createReadings(server, patient, [
    { measured_at: '2027-01-10T06:30:00.000Z', utc_offset_minutes: 60 },
  ]);
  const page = await openHealth(openApp, relative, { timezoneId: 'America/Los_Angeles' });

  await pressButton(page, 'Maria Alvarez');

  await expect(getVisibleText(page, 'Sun, Jan 10, 7:30 AM (their time)')).toBeVisible();
});

test('sharing from an appointment shows the averages on the schedule', async ({
  openApp,
  server,
}) => {
  const { patient, doctor } = await createBooking(server, { starts_at: '2027-02-01T15:00-05:00' });
  await createReadings(server, patient, [
    { kind: 'bp', systolic: 140, diastolic: 90, measured_at: '2027-01-20T13:00:00.000Z' },
    { kind: 'bp', systolic: 144, diastolic: 86, measured_at: '2027-01-31T13:00:00.000Z' },
    { glucose_mgdl: 112 },
  ]);
  const patientPage = await openApp(patient);
  await openTab(patientPage, 'Visits');
  await pressButton(patientPage, 'Dr. Amara Okafor');
  await pressButton(patientPage, 'Share readings with this doctor');
  await chooseOption(patientPage, 'Blood pressure');
  await pressButton(patientPage, 'Start sharing');
  await expect(getVisibleText(patientPage, 'This doctor sees blood pressure only')).toBeVisible();

  const doctorPage = await openApp(doctor);
  await pressButton(doctorPage, /30-day average.*142\/88/);

  await expect(doctorPage.getByRole('button', { name: 'Blood pressure, 144/86' })).toBeVisible();
  await expect(doctorPage.getByText('mg/dL')).toHaveCount(0);
});
