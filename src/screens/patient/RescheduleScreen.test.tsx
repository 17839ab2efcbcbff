import { screen } from '@testing-library/react-native';
import { advanceTime, openTab, pressButton } from '../../../test/actions';
import { buildAppointment, buildSlot } from '../../../test/factories/scheduling';
import { renderApp } from '../../../test/renderApp';

const FREE_SLOT = /^11:00.AM$/;

async function renderReschedule(appointment = buildAppointment()) {
  const slots = [buildSlot({ starts_at: '2027-02-03T11:00-05:00' })];
  const app = await renderApp({ appointments: [appointment], slots });
  await openTab('Visits');
  await pressButton('Reschedule');
  return app;
}

it('names both times before it sends the request', async () => {
  const { api } = await renderReschedule();

  await pressButton(FREE_SLOT);

  expect(screen.getByText('From: Wed, Feb 3, 9:00 AM To: Wed, Feb 3, 11:00 AM')).toBeOnTheScreen();
  expect(api.getRequests('POST /appointments/:id/reschedule')).toEqual([]);
});

it('returns to Visits, which shows the new time', async () => {
  await renderReschedule();
  await pressButton(FREE_SLOT);

  await pressButton('Move visit');

  expect(screen.getByText('1 upcoming')).toBeVisible();
  expect(screen.getByText('11:00 AM – 11:30 AM')).toBeVisible();
});

it('stays open and refreshes the grid after a 409', async () => {
  const { api } = await renderReschedule();
  await pressButton(FREE_SLOT);
  api.failure = 'conflict';

  await pressButton('Move visit');

  expect(screen.getByText('Slot just taken')).toBeOnTheScreen();
  expect(api.getRequests('GET /doctors/:id/slots')).toHaveLength(2);
});

it('replaces the grid when the deadline passes', async () => {
  await renderReschedule(buildAppointment({ starts_at: '2027-02-01T12:11-05:00' }));

  await advanceTime(60_000);

  expect(screen.getByText('This visit can’t be moved')).toBeVisible();
});
