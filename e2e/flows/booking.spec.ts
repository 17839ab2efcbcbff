import { appointments } from '../../server/src/modules/appointments/tables';
import { createAvailableDoctor } from '../../server/test/factories/scheduling';
import { createPatient } from '../../server/test/factories/users';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ server }) =>
  createAvailableDoctor(server, { starts_at: '2027-02-03T09:00-05:00' }),
);

function getFreeSlot(page) {
  return page.getByRole('button', { name: /^9:00.AM$/ });
}

async function openDoctorProfile(openApp, server) {
  const page = await openApp(await createPatient(server));
  await pressButton(page, 'Dr. Amara Okafor');
  await expect(getFreeSlot(page)).toBeVisible();
  return page;
}

test('one tap books a slot, and Visits lists the appointment', async ({ openApp, server }) => {
  const page = await openDoctorProfile(openApp, server);

  await getFreeSlot(page).click();
  await expect(getVisibleText(page, 'Visit booked')).toBeVisible();
  await openTab(page, 'Visits');

  await expect(getVisibleText(page, 'Dr. Amara Okafor')).toBeVisible();
});

test('of two patients who tap one slot at once, one books it', async ({ openApp, server }) => {
  const pages = [
    await openDoctorProfile(openApp, server),
    await openDoctorProfile(openApp, server),
  ];

  const outcomes = await Promise.all(
    pages.map(async (page) => {
      await getFreeSlot(page).click();
      return getVisibleText(page, /Visit booked|Slot just taken/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual(['Slot just taken', 'Visit booked']);
});

test('Undo removes the appointment and frees the slot', async ({ openApp, server }) => {
  const page = await openDoctorProfile(openApp, server);
  await getFreeSlot(page).click();

  await pressButton(page, 'Undo');

  await expect(getVisibleText(page, 'Booking undone')).toBeVisible();
  await expect(getFreeSlot(page)).toBeVisible();
  expect(await server.db.$count(appointments)).toBe(0);
});
