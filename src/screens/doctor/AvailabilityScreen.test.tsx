import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { pickDateTime } from '../../../test/pickerActions';
import { renderApp } from '../../../test/renderApp';

const RULE = {
  id: 'rule-1',
  weekdays: [1],
  start_time: '09:00',
  end_time: '12:00',
  duration_minutes: 30,
};
const ABSENCE = {
  id: 'absence-1',
  start_date: '2027-02-10',
  end_date: '2027-02-10',
  booked_count: 2,
};

async function renderAvailability(data = {}) {
  const app = await renderApp({ user: buildDoctorUser(), ...data });
  await pressButton('Hours');
  return app;
}

describe('recurrence rules', () => {
  it.each([
    [[1, 2, 3, 4, 5], 'Mon – Fri'],
    [[1, 3, 5], 'Mon, Wed, Fri'],
    [[6, 7], 'Sat, Sun'],
  ])('show the weekdays %j as "%s"', async (weekdays, expectedText) => {
    await renderAvailability({ recurrenceRules: [{ ...RULE, weekdays }] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('include a new rule after saving', async () => {
    await renderAvailability();
    await pressButton('Add weekly hours');

    await pressButton('Save weekly hours');

    expect(screen.getByText('9:00 AM – 5:00 PM · 30 min visits')).toBeVisible();
  });

  it('are deleted after a confirmation', async () => {
    await renderAvailability({ recurrenceRules: [RULE] });
    await pressButton('Remove Mon, 9:00 AM – 12:00 PM');

    await pressButton('Yes, remove');

    expect(screen.getByText(/Set your usual hours once/)).toBeVisible();
  });
});

describe('absences', () => {
  it('include a new date range after saving', async () => {
    const { adapters } = await renderAvailability();
    await pressButton('Add time off');
    await pickDateTime(adapters, 'First day', '2027-02-10T00:00');
    await pickDateTime(adapters, 'Last day', '2027-02-12T00:00');

    await pressButton('Save time off');

    expect(screen.getByText('Wed, Feb 10 – Fri, Feb 12')).toBeVisible();
  });

  it('move the end date up to a later start date', async () => {
    const { api, adapters } = await renderAvailability();
    await pressButton('Add time off');
    await pickDateTime(adapters, 'First day', '2027-02-10T00:00');

    await pressButton('Save time off');

    expect(api.getRequests('POST /absences')[0].body.end_date).toBe('2027-02-10');
  });

  it('report the appointments that remain booked', async () => {
    const { api } = await renderAvailability();
    api.setHandler('POST /absences', () => ABSENCE);
    await pressButton('Add time off');

    await pressButton('Save time off');

    expect(screen.getByText('2 visits are still booked')).toBeOnTheScreen();
  });

  it('are deleted after a confirmation', async () => {
    await renderAvailability({ absences: [ABSENCE] });
    await pressButton('Remove Wed, Feb 10');

    await pressButton('Yes, remove');

    expect(screen.getByText(/Going away/)).toBeVisible();
  });
});
