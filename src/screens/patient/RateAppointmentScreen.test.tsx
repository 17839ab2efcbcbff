import { screen } from '@testing-library/react-native';
import { chooseOption, fillField, openScreen, pressButton } from '../../../test/actions';
import { buildPastAppointment, buildRating } from '../../../test/factories/scheduling';
import { renderApp } from '../../../test/renderApp';

const RATABLE = { ratable_until: '2027-02-28T14:30:00Z' };

async function renderRatingForm(overrides) {
  const app = await renderApp({
    appointments: [buildPastAppointment({ id: 'appointment-1', ...overrides })],
  });
  await openScreen('RateAppointment', { appointmentId: 'appointment-1' });
  return app;
}

describe('a new rating', () => {
  it('states the public author name', async () => {
    await renderRatingForm(RATABLE);

    expect(screen.getByText('Your review is public, as “Maria A.”')).toBeVisible();
  });

  it('requires stars', async () => {
    await renderRatingForm(RATABLE);

    await pressButton('Publish rating');

    expect(screen.getByText('Choose 1 to 5 stars')).toBeVisible();
  });

  it('sends stars and feedback, and opens Visits', async () => {
    const { api } = await renderRatingForm(RATABLE);
    await chooseOption('4 stars');
    await fillField('Your review', ' Kind and clear. ');

    await pressButton('Publish rating');

    expect(api.getRequests('POST /ratings')[0].body).toEqual({
      appointment_id: 'appointment-1',
      stars: 4,
      feedback: 'Kind and clear.',
    });
    expect(screen.getByText('No upcoming visits')).toBeVisible();
  });

  it('keeps the feedback when the request fails', async () => {
    const { api } = await renderRatingForm(RATABLE);
    await chooseOption('4 stars');
    await fillField('Your review', 'Kind and clear.');
    api.failure = 'offline';

    await pressButton('Publish rating');

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Kind and clear.')).toBeVisible();
  });

  it('has no form when the appointment is not ratable', async () => {
    await renderRatingForm({ ratable_until: null });

    expect(screen.getByText('This visit can’t be rated')).toBeVisible();
  });
});

describe('an existing rating', () => {
  it('is updated with its other values unchanged', async () => {
    const { api } = await renderRatingForm({ rating: buildRating() });
    await chooseOption('3 stars');

    await pressButton('Save changes');

    expect(api.getRequests('PATCH /ratings/:id')[0].body).toEqual({
      stars: 3,
      feedback: 'Very thorough.',
    });
  });

  it('is removed without a prompt about unsaved changes', async () => {
    const { api } = await renderRatingForm({ rating: buildRating() });
    await chooseOption('3 stars');
    await pressButton('Remove rating');

    await pressButton('Yes, remove it');

    expect(api.getRequests('DELETE /ratings/:id')).toHaveLength(1);
    expect(screen.getByLabelText('Name or specialty')).toBeVisible();
  });
});
