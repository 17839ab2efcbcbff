import { screen } from '@testing-library/react-native';
import { chooseOption, openScreen, pressButton, pressElement } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { FakeApiError } from '../../../test/fakeApi/FakeApi';
import { pickDateTime } from '../../../test/pickerActions';
import { renderApp } from '../../../test/renderApp';

/** Opens the form with the hours 9:00 to `endTime`. A `date` selects one-off slots. */
async function renderSlotsForm({ endTime = '10:00', date, ...profileOverrides } = {}) {
  const app = await renderApp({ user: buildDoctorUser(profileOverrides) });
  await openScreen('AddSlots', { date });
  await pickDateTime(app.adapters, 'Until', `2027-02-01T${endTime}`);
  return app;
}

async function toggleWeekdays(names) {
  for (const name of names) {
    await pressElement(screen.getByRole('checkbox', { name }));
  }
}

describe('a recurrence rule', () => {
  it('previews only whole slots', async () => {
    await renderSlotsForm({ endTime: '11:00' });

    await chooseOption('45 min');

    expect(screen.getByText('2 slots a day, 10 a week')).toBeVisible();
    expect(screen.getByText('The first starts at 9:00 AM, the last at 9:45 AM.')).toBeVisible();
  });

  it("sends the picked times as the clinic's", async () => {
    const { api } = await renderSlotsForm({ time_zone: 'Europe/Berlin' });
    await toggleWeekdays(['Wed', 'Sun']);

    await pressButton('Save weekly hours');

    expect(api.getRequests('POST /recurrence-rules')[0].body).toEqual({
      weekdays: [1, 2, 4, 5, 7],
      start_time: '09:00',
      end_time: '10:00',
      duration_minutes: 30,
    });
  });

  it('requires a weekday', async () => {
    await renderSlotsForm();
    await toggleWeekdays(['Mon', 'Tue', 'Wed', 'Thu', 'Fri']);

    await pressButton('Save weekly hours');

    expect(screen.getByText('Choose at least one day')).toBeVisible();
  });

  it.each([
    { endTime: '08:00', requestCount: 0 },
    { endTime: '09:29', requestCount: 0 },
    { endTime: '09:30', requestCount: 1 },
  ])('from 9:00 to $endTime sends $requestCount requests', async ({ endTime, requestCount }) => {
    const { api } = await renderSlotsForm({ endTime });

    await pressButton('Save weekly hours');

    expect(api.getRequests('POST /recurrence-rules')).toHaveLength(requestCount);
  });

  it('clears the error of the end time when another field resolves it', async () => {
    await renderSlotsForm({ endTime: '09:20' });
    await pressButton('Save weekly hours');

    await chooseOption('20 min');

    expect(screen.queryByText('Choose a later time, so that one visit fits')).toBeNull();
  });
});

describe('one-off slots', () => {
  it.each([
    ['Europe/Berlin', '2027-02-03', '2027-02-03T08:00:00.000Z'],
    ['America/New_York', '2027-03-13', '2027-03-13T14:00:00.000Z'],
    ['America/New_York', '2027-03-14', '2027-03-14T13:00:00.000Z'],
  ])('at 9:00 in %s on %s start at %s', async (time_zone, date, expectedStart) => {
    const { api } = await renderSlotsForm({ time_zone, date });

    await pressButton('Save slots');

    expect(api.getRequests('POST /slots')[0].body.starts_at).toBe(expectedStart);
  });

  it('omit times that have passed', async () => {
    await renderSlotsForm({ date: '2027-02-01', endTime: '11:00' });

    expect(screen.getByText('It starts at 10:30 AM.')).toBeVisible();
  });

  it('skip and count overlaps', async () => {
    const { api } = await renderSlotsForm({ date: '2027-02-03', endTime: '10:30' });
    api.setHandler('POST /slots', ({ body }) => {
      if (body.starts_at === '2027-02-03T14:30:00.000Z') {
        throw new FakeApiError(409, 'slot_overlap');
      }
      return body;
    });

    await pressButton('Save slots');

    expect(screen.getByText('2 slots added')).toBeOnTheScreen();
    expect(screen.getByText(/^1 was left out/)).toBeOnTheScreen();
  });

  it('keep the form open when all of them overlap', async () => {
    const { api } = await renderSlotsForm({ date: '2027-02-03' });
    api.setError('POST /slots', 409, 'slot_overlap');

    await pressButton('Save slots');

    expect(screen.getByText('That overlaps a time you already offer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save slots' })).toBeEnabled();
  });
});
