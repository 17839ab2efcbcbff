import {
  createAppointment,
  createBooking,
  createRatings,
  createSlot,
} from '../../server/test/factories/scheduling';
import { createDoctor, createPatient } from '../../server/test/factories/users';
import { chooseOption, fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { listFreeSlots } from '../support/slots';

async function listFreeSlotIds(doctor) {
  return (await listFreeSlots(doctor)).map((slot) => slot.id);
}

test('an appointment can be rated only after the doctor completes it', async ({
  openApp,
  server,
}) => {
  const doctor = await createDoctor(server);
  const patient = await createPatient(server, { name: 'Helen Moore' });
  await createRatings(server, doctor, [{ stars: 5 }]);
  await createAppointment(server, { doctor, patient, starts_at: '2027-02-01T10:00-05:00' });
  const page = await openApp(patient);
  await openTab(page, 'Visits');
  await expect(getVisibleText(page, '1 upcoming')).toBeVisible();
  await expect(getVisibleText(page, 'Rate this visit')).toBeHidden();

  const doctorPage = await openApp(doctor);
  await pressButton(doctorPage, 'Completed: Helen Moore');
  await expect(getVisibleText(doctorPage, 'Visit marked as completed')).toBeVisible();

  await page.clock.fastForward('01:00');
  await pressButton(page, 'Rate this visit');
  await chooseOption(page, '4 stars');
  await fillField(page, 'Your review', 'Kind and clear.');
  await pressButton(page, 'Publish rating');
  await chooseOption(page, 'Past');
  await pressButton(page, 'Book again');

  await expect(page.getByRole('img', { name: 'Rated 4.5 from 2 reviews' })).toBeVisible();
  await expect(getVisibleText(page, 'Helen M.')).toBeVisible();
  await expect(getVisibleText(page, 'Kind and clear.')).toBeVisible();
});

test('a patient edits and removes a rating', async ({ openApp, server }) => {
  const doctor = await createDoctor(server);
  const patient = await createPatient(server);
  await createRatings(server, doctor, [{ stars: 5 }], patient);
  const page = await openApp(patient);
  await openTab(page, 'Visits');
  await chooseOption(page, 'Past');
  await pressButton(page, 'Dr. Amara Okafor');

  await pressButton(page, 'Edit rating');
  await chooseOption(page, '2 stars');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('img', { name: '2 out of 5 stars' })).toBeVisible();

  await pressButton(page, 'Remove rating');
  await pressButton(page, 'Yes, remove it');
  await expect(getVisibleText(page, 'Rating removed')).toBeVisible();
  await pressButton(page, 'Book again');
  await expect(getVisibleText(page, 'No reviews yet')).toBeVisible();
});

test('cancelling lists the appointment as past and frees its slot', async ({ openApp, server }) => {
  const { doctor, patient } = await createBooking(server);
  const page = await openApp(patient);
  await openTab(page, 'Visits');

  await pressButton(page, 'Cancel visit');
  await pressButton(page, 'Yes, cancel it');

  await expect(getVisibleText(page, 'No upcoming visits')).toBeVisible();
  await chooseOption(page, 'Past');
  await expect(getVisibleText(page, 'Cancelled by you')).toBeVisible();
  expect(await listFreeSlotIds(doctor)).toEqual([doctor.slot.id]);
});

test('rescheduling books the new slot and frees the old one', async ({ openApp, server }) => {
  const { doctor, patient } = await createBooking(server, { starts_at: '2027-02-03T09:00-05:00' });
  await createSlot(server, doctor, { starts_at: '2027-02-04T11:00-05:00' });
  const page = await openApp(patient);
  await openTab(page, 'Visits');

  await pressButton(page, 'Reschedule');
  await pressButton(page, 'Next free: Thu, Feb 4');
  await pressButton(page, /^11:00.AM$/);
  await pressButton(page, 'Move visit');

  await expect(getVisibleText(page, /cancel until Thu, Feb 4, 9:00.AM/)).toBeVisible();
  expect(await listFreeSlotIds(doctor)).toEqual([doctor.slot.id]);
});
