import { screen } from '@testing-library/react-native';
import { advanceTime, chooseOption, pressButton } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import {
  buildAppointment,
  buildPastAppointment,
  buildSlot,
} from '../../../test/factories/scheduling';
import { pickDateTime } from '../../../test/pickerActions';
import { renderApp } from '../../../test/renderApp';

const SLOT_TODAY = buildSlot({ starts_at: '2027-02-01T11:00-05:00' });

function renderSchedule(options = {}) {
  return renderApp({ user: buildDoctorUser(), ...options });
}

describe('banners', () => {
  it('report a pending verification', async () => {
    await renderSchedule({ user: buildDoctorUser({ verified: false }) });

    expect(screen.getByText('We’re verifying your profile')).toBeVisible();
  });

  it.each([
    { starts_at: '2027-02-01T10:00-05:00', bannerCount: 1 },
    { starts_at: '2027-02-14T23:00-05:00', bannerCount: 0 },
    { starts_at: '2027-02-15T00:00-05:00', bannerCount: 1 },
  ])(
    'include $bannerCount about free slots when the only slot is at $starts_at',
    async ({ starts_at, bannerCount }) => {
      await renderSchedule({ slots: [buildSlot({ starts_at })] });

      expect(screen.queryAllByText('No free slots in the next 14 days')).toHaveLength(bannerCount);
    },
  );
});

describe('days', () => {
  it("follow the clinic's time zone", async () => {
    await renderSchedule({
      user: buildDoctorUser({ time_zone: 'Asia/Tokyo' }),
      slots: [SLOT_TODAY],
    });

    expect(screen.getByRole('radio', { name: 'Tuesday, February 2, 1 free' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Block 1:00 AM' })).toBeVisible();
  });

  it('without slots link to the next day that has some', async () => {
    await renderSchedule({ slots: [buildSlot({ starts_at: '2027-02-08T09:00-05:00' })] });

    await pressButton('Next slots: Mon, Feb 8');

    expect(screen.getByRole('button', { name: 'Block 9:00 AM' })).toBeVisible();
  });

  it("report when today's slots have passed", async () => {
    await renderSchedule({ slots: [buildSlot({ starts_at: '2027-02-01T09:00-05:00' })] });

    expect(screen.getByText('No more slots today')).toBeVisible();
  });

  it('include the past week', async () => {
    await renderSchedule({ appointments: [buildPastAppointment()] });

    await chooseOption('Friday, January 29, 1 visit');

    expect(screen.getByText('Maria Alvarez')).toBeVisible();
  });

  it('include any date from the picker', async () => {
    const appointments = [buildPastAppointment({ starts_at: '2026-11-03T09:00-05:00' })];
    const { adapters } = await renderSchedule({ appointments });

    await pickDateTime(adapters, 'Feb', '2026-11-03T00:00');

    expect(screen.getByRole('radio', { name: 'Tuesday, November 3, 1 visit' })).toBeChecked();
  });

  it('offer a retry when loading fails', async () => {
    const { api, adapters } = await renderSchedule();
    api.setError('GET /slots', 500, 'internal_error');

    await pickDateTime(adapters, 'Feb', '2026-11-03T00:00');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('slots', () => {
  it.each([
    ['free', 'Block 11:00 AM', 'Blocked'],
    ['blocked', 'Unblock 11:00 AM', 'Free · 30 min'],
  ])('change from %s with "%s"', async (status, buttonName, expectedText) => {
    await renderSchedule({ slots: [{ ...SLOT_TODAY, status }] });

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('report a concurrent booking', async () => {
    const { api } = await renderSchedule({ slots: [SLOT_TODAY] });
    api.setError('PATCH /slots/:id', 409, 'slot_booked');

    await pressButton('Block 11:00 AM');

    expect(screen.getByText(/A patient has booked this time/)).toBeOnTheScreen();
    expect(api.getRequests('GET /slots')).toHaveLength(2);
  });

  it('are deleted after a confirmation', async () => {
    await renderSchedule({ slots: [SLOT_TODAY] });
    await pressButton('Remove 11:00 AM');

    await pressButton('Yes, remove');

    expect(screen.getByText('No slots on this day')).toBeVisible();
  });
});

describe('appointments', () => {
  it.each([
    { elapsedMs: 59_000, buttonCount: 0 },
    { elapsedMs: 60_000, buttonCount: 2 },
  ])(
    'that start in one minute have $buttonCount outcome buttons after $elapsedMs ms',
    async ({ elapsedMs, buttonCount }) => {
      await renderSchedule({
        appointments: [buildAppointment({ starts_at: '2027-02-01T10:11-05:00' })],
      });

      await advanceTime(elapsedMs);

      expect(screen.queryAllByLabelText(/^(Completed|No-show):/)).toHaveLength(buttonCount);
    },
  );

  it('that await confirmation are completed from any day', async () => {
    const { api } = await renderSchedule({
      appointments: [buildPastAppointment({ status: 'booked' })],
    });

    await pressButton('Completed: Maria Alvarez');

    expect(api.getRequests('POST /appointments/:id/complete')).toHaveLength(1);
    expect(screen.queryByText('Waiting for you to confirm')).toBeNull();
  });

  it('become a no-show after a confirmation', async () => {
    const { api } = await renderSchedule({
      appointments: [buildPastAppointment({ status: 'booked' })],
    });
    await pressButton('No-show: Maria Alvarez');

    await pressButton('Mark as no-show');

    expect(api.getRequests('POST /appointments/:id/no-show')).toHaveLength(1);
  });

  it('that were cancelled are listed in All visits', async () => {
    await renderSchedule({ appointments: [buildAppointment({ status: 'cancelled_patient' })] });
    await pressButton('All visits');

    await chooseOption('Past');

    expect(screen.getByText('Cancelled by the patient')).toBeVisible();
  });
});
