import { screen } from '@testing-library/react-native';
import { advanceTime, openScreen, pressButton } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { buildSearchResult, buildSlot } from '../../../test/factories/scheduling';
import { renderApp } from '../../../test/renderApp';

const FREE_SLOT = /^9:00.AM$/;

async function renderProfile(options = {}) {
  const app = await renderApp({ doctors: [buildSearchResult()], slots: [buildSlot()], ...options });
  await openScreen('DoctorProfile', { doctorId: 'doctor-1' });
  return app;
}

describe('slot grid', () => {
  it('covers 14 days', async () => {
    await renderProfile();

    expect(screen.getAllByRole('radio', { name: /February/ })).toHaveLength(14);
  });

  it('opens on the first day with a free slot', async () => {
    await renderProfile();

    expect(screen.getByRole('radio', { name: 'Wednesday, February 3, 1 free' })).toBeChecked();
  });

  it('says when no slot is free', async () => {
    await renderProfile({ slots: [] });

    expect(screen.getByText('No free times in the next 14 days')).toBeVisible();
  });
});

describe('booking', () => {
  it('takes one tap', async () => {
    await renderProfile();

    await pressButton(FREE_SLOT);

    expect(screen.getByText('Visit booked')).toBeVisible();
  });

  it('shows "Slot just taken" and refreshes the grid after a 409', async () => {
    const { api } = await renderProfile();
    api.failure = 'conflict';

    await pressButton(FREE_SLOT);

    expect(screen.getByText('Slot just taken')).toBeOnTheScreen();
    expect(api.getRequests('GET /doctors/:id/slots')).toHaveLength(2);
  });

  it('explains a booking limit', async () => {
    const { api } = await renderProfile();
    api.setError('POST /appointments', 422, 'appointment_limit_reached');

    await pressButton(FREE_SLOT);

    expect(screen.getByText(/You already have 3 upcoming visits/)).toBeOnTheScreen();
  });

  it('can be retried after a timeout', async () => {
    const { api } = await renderProfile();
    api.failure = 'timeout';
    await pressButton(FREE_SLOT);
    api.failure = undefined;
    await advanceTime(15_000);

    await pressButton('Try again');

    expect(screen.getByText('Visit booked')).toBeVisible();
  });

  it('offers a retry while the database is unavailable', async () => {
    const { api } = await renderProfile();
    api.setError('POST /appointments', 503, 'database_unavailable');

    await pressButton(FREE_SLOT);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('is not offered to a doctor', async () => {
    const { api } = await renderProfile({ user: buildDoctorUser({ id: 'doctor-2' }) });

    await pressButton(FREE_SLOT);

    expect(api.getRequests('POST /appointments')).toEqual([]);
  });
});

describe('Undo', () => {
  it.each([
    { elapsedMs: 9500, buttonCount: 1 },
    { elapsedMs: 10_200, buttonCount: 0 },
  ])('shows $buttonCount buttons after $elapsedMs ms', async ({ elapsedMs, buttonCount }) => {
    await renderProfile();
    await pressButton(FREE_SLOT);

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(buttonCount);
  });

  it('works after leaving the profile', async () => {
    const { api } = await renderProfile();
    await pressButton(FREE_SLOT);
    await pressButton('Back');

    await pressButton('Undo');

    expect(api.getRequests('DELETE /appointments/:id')).toHaveLength(1);
  });

  it('stays available when the request fails', async () => {
    const { api } = await renderProfile();
    await pressButton(FREE_SLOT);
    api.failure = 'offline';

    await pressButton('Undo');

    expect(screen.getByText('Couldn’t undo the booking')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });
});
