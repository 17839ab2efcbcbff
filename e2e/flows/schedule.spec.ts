import { createAvailableDoctor } from '../../server/test/factories/scheduling';
import { createDoctor, createPatient } from '../../server/test/factories/users';
import {
  chooseOption,
  fillField,
  getVisibleText,
  pickDateTime,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { listFreeSlots } from '../support/slots';

async function bookFreeSlots(server, doctor, patientNames) {
  const slots = await listFreeSlots(doctor);
  for (const [index, name] of patientNames.entries()) {
    const patient = await createPatient(server, { name });
    await patient.api.post('/appointments').send({ slot_id: slots[index].id }).expect(201);
  }
}

/** Sets the clocks of the server and the phone, and fires the phone's due timers. */
async function advanceClocks(page, server, time) {
  server.clock.setTime(time);
  await page.clock.pauseAt(time);
  await page.clock.resume();
}

test('a doctor creates slots, blocks, cancels, completes and records a no-show', async ({
  openApp,
  server,
}) => {
  const doctor = await createDoctor(server);
  const page = await openApp(doctor);

  await pressButton(page, 'Add slots on this day');
  await pickDateTime(page, 'From', '13:00');
  await pickDateTime(page, 'Until', '15:00');
  await pressButton(page, 'Save slots');
  await pressButton(page, /^Block 1:30.PM/);
  await expect(getVisibleText(page, 'Blocked')).toBeVisible();

  await bookFreeSlots(server, doctor, ['Helen Moore', 'George Tanaka', 'Nadia Haddad']);
  await advanceClocks(page, server, '2027-02-01T11:00-05:00');
  await pressButton(page, 'Nadia Haddad');
  await pressButton(page, 'Cancel visit');
  await fillField(page, 'Reason', 'I am needed at the hospital.');
  await pressButton(page, 'Cancel and tell the patient');
  await expect(getVisibleText(page, 'Cancelled by you')).toBeVisible();
  await pressButton(page, 'Back');

  await advanceClocks(page, server, '2027-02-01T13:20-05:00');
  await pressButton(page, 'Completed: Helen Moore');
  await expect(getVisibleText(page, 'Visit marked as completed')).toBeVisible();

  await advanceClocks(page, server, '2027-02-01T17:00-05:00');
  await expect(getVisibleText(page, 'Waiting for you to confirm')).toBeVisible();
  await pressButton(page, 'No-show: George Tanaka');
  await pressButton(page, 'Mark as no-show');
  await expect(getVisibleText(page, 'Visit marked as a no-show')).toBeVisible();

  const response = await doctor.api.get('/appointments?period=past');
  expect(response.body.items).toMatchObject([
    { patient: { name: 'Nadia Haddad' }, cancel_reason: 'I am needed at the hospital.' },
    { patient: { name: 'George Tanaka' }, status: 'no_show' },
    { patient: { name: 'Helen Moore' }, status: 'completed' },
  ]);
});

test("weekly hours generate slots in the clinic's time zone", async ({ openApp, server }) => {
  const doctor = await createDoctor(server);
  const page = await openApp(doctor, { timezoneId: 'Asia/Tokyo' });

  await pressButton(page, 'No free slots in the next 14 days');
  await pickDateTime(page, 'Until', '10:00');
  await pressButton(page, 'Save weekly hours');

  await expect(page.getByRole('radio', { name: 'Tuesday, February 2, 2 free' })).toBeVisible();
  const slots = await listFreeSlots(doctor);
  expect(slots).toHaveLength(18);
  expect(slots[0].starts_at).toBe('2027-02-02T14:00:00.000Z');
});

test('an absence blocks the slots of a day until it is deleted', async ({ openApp, server }) => {
  const doctor = await createAvailableDoctor(server, { starts_at: '2027-02-03T09:00-05:00' });
  const page = await openApp(doctor);

  await chooseOption(page, 'Wednesday, February 3, 1 free');
  await pressButton(page, 'Take the day off');
  await pressButton(page, 'Save time off');
  await expect(page.getByRole('radio', { name: 'Wednesday, February 3, Off' })).toBeVisible();
  expect(await listFreeSlots(doctor)).toHaveLength(0);

  await pressButton(page, /^Hours$/);
  await pressButton(page, 'Remove Wed, Feb 3');
  await pressButton(page, 'Yes, remove');
  await expect(getVisibleText(page, 'Time off removed')).toBeVisible();
  expect(await listFreeSlots(doctor)).toHaveLength(1);
});
