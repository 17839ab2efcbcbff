import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../test/actions';
import { bookSlot } from '../../../test/bookingActions';
import { buildAppointment, buildSearchResult, buildSlot } from '../../../test/factories/scheduling';
import { renderWithNotifications } from '../../../test/notificationActions';
import { restartApp } from '../../../test/renderApp';

const OFFER_TITLE = 'Don’t miss a visit';

function renderUndetermined(options = {}) {
  return renderWithNotifications({ phone: { permission: 'undetermined' }, ...options });
}

async function renderAndBookSlot() {
  await renderUndetermined({ doctors: [buildSearchResult()], slots: [buildSlot()] });
  await bookSlot();
}

it('does not ask a user without an appointment', async () => {
  const { center } = await renderUndetermined();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(center.requestPermission).not.toHaveBeenCalled();
});

it('does not ask while Undo is available', async () => {
  await renderAndBookSlot();

  await advanceTime(9000);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('asks once Undo has expired', async () => {
  await renderAndBookSlot();

  await advanceTime(11_000);
  await advanceTime();

  expect(screen.getByText(OFFER_TITLE)).toBeVisible();
});

it('does not ask after Undo', async () => {
  await renderAndBookSlot();

  await pressButton('Undo');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('schedules the reminders when the user allows notifications', async () => {
  const { center } = await renderUndetermined({ appointments: [buildAppointment()] });

  await pressButton('Turn on notifications');

  expect(center.reminders).toHaveLength(2);
});

it('does not ask again after a dismissal', async () => {
  const { adapters } = await renderUndetermined({ appointments: [buildAppointment()] });
  await pressButton('Dismiss');

  await restartApp(adapters);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('closes after a denial that Android allows the app to repeat', async () => {
  await renderWithNotifications({
    phone: { permission: 'undetermined', promptResult: 'undetermined' },
    appointments: [buildAppointment()],
  });

  await pressButton('Turn on notifications');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
