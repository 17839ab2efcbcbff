import { screen } from '@testing-library/react-native';
import { advanceTime, chooseOption, openTab, pressButton, setOnline } from '../../../test/actions';
import {
  buildAppointment,
  buildPastAppointment,
  buildSearchResult,
} from '../../../test/factories/scheduling';
import { renderApp } from '../../../test/renderApp';

async function renderAppointments(appointments) {
  const app = await renderApp({ appointments, doctors: [buildSearchResult()] });
  await openTab('Visits');
  return app;
}

describe('upcoming appointments', () => {
  it('link to the search when there are none', async () => {
    await renderAppointments([]);

    await pressButton('Find a doctor');

    expect(screen.getByLabelText('Name or specialty')).toBeVisible();
  });

  it("show times in the clinic's time zone", async () => {
    await renderAppointments([buildAppointment({ time_zone: 'America/Chicago' })]);

    expect(screen.getByText('8:00 AM – 8:30 AM (Chicago time)')).toBeVisible();
  });

  it('stay visible while offline', async () => {
    const { api } = await renderAppointments([buildAppointment()]);

    await setOnline(api, false);

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.getByText('Dr. Amara Okafor')).toBeVisible();
  });
});

describe('cancellation', () => {
  it('shows its deadline', async () => {
    await renderAppointments([buildAppointment()]);

    expect(screen.getByText('You can cancel until Wed, Feb 3, 7:00 AM')).toBeVisible();
  });

  it('removes the appointment from the list', async () => {
    await renderAppointments([buildAppointment()]);
    await pressButton('Cancel visit');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('No upcoming visits')).toBeVisible();
  });

  it('sends no request when the confirmation is declined', async () => {
    const { api } = await renderAppointments([buildAppointment()]);
    await pressButton('Cancel visit');

    await pressButton('Keep visit');

    expect(api.getRequests('POST /appointments/:id/cancel')).toEqual([]);
  });

  it("explains the server's refusal", async () => {
    const { api } = await renderAppointments([buildAppointment()]);
    api.setError('POST /appointments/:id/cancel', 422, 'cancellation_expired');
    await pressButton('Cancel visit');

    await pressButton('Yes, cancel it');

    expect(screen.getByText(/starts in less than 2 hours/)).toBeOnTheScreen();
  });

  it.each([
    { elapsedMs: 59_000, buttonCount: 1 },
    { elapsedMs: 60_000, buttonCount: 0 },
  ])(
    'with one minute left has $buttonCount buttons after $elapsedMs ms',
    async ({ elapsedMs, buttonCount }) => {
      await renderAppointments([buildAppointment({ starts_at: '2027-02-01T12:11-05:00' })]);

      await advanceTime(elapsedMs);

      expect(screen.queryAllByRole('button', { name: 'Cancel visit' })).toHaveLength(buttonCount);
    },
  );
});

describe('past appointments', () => {
  it.each([
    ['booked', 'Waiting for the doctor to confirm'],
    ['completed', 'Completed'],
    ['no_show', 'Missed'],
    ['cancelled_patient', 'Cancelled by you'],
    ['cancelled_doctor', 'Cancelled by the doctor'],
  ])('show the status %s as "%s"', async (status, expectedLabel) => {
    await renderAppointments([buildPastAppointment({ status })]);

    await chooseOption('Past');

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it("link to the doctor's profile to book again", async () => {
    await renderAppointments([buildPastAppointment()]);
    await chooseOption('Past');

    await pressButton('Book again');

    expect(screen.getByText('Book a visit')).toBeVisible();
  });

  it('do not await the confirmation of a deleted doctor', async () => {
    await renderAppointments([
      buildPastAppointment({ status: 'booked', doctor: null, doctor_id: null }),
    ]);

    await chooseOption('Past');

    expect(screen.getByText('Not confirmed')).toBeVisible();
  });

  it('offer no booking with a deleted doctor', async () => {
    await renderAppointments([buildPastAppointment({ doctor: null, doctor_id: null })]);

    await chooseOption('Past');

    expect(screen.getByText('Former user')).toBeVisible();
    expect(screen.queryByText('Book again')).toBeNull();
  });

  it('load on retry after a timeout', async () => {
    const { api } = await renderAppointments([buildPastAppointment()]);
    api.failure = 'timeout';
    await chooseOption('Past');
    await advanceTime(15_000);
    api.failure = undefined;

    await pressButton('Try again');

    expect(screen.getByText('Dr. Amara Okafor')).toBeVisible();
  });
});
