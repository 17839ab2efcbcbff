import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, openScreen, pressButton } from '../../../test/actions';
import { buildDoctorUser, buildPatient } from '../../../test/factories/accounts';
import {
  buildAppointment,
  buildPastAppointment,
  buildRating,
} from '../../../test/factories/scheduling';
import { renderApp } from '../../../test/renderApp';

async function renderDetail(appointment, user = buildPatient()) {
  const app = await renderApp({ user, appointments: [appointment] });
  await openScreen('AppointmentDetail', { appointmentId: appointment.id });
  return app;
}

describe('for the patient', () => {
  it("shows the clinic's address", async () => {
    await renderDetail(buildAppointment());

    expect(screen.getByText('24 Beacon Street, Boston')).toBeVisible();
  });

  it("shows the doctor's reason for cancelling", async () => {
    await renderDetail(
      buildPastAppointment({ status: 'cancelled_doctor', cancel_reason: 'I am ill.' }),
    );

    expect(screen.getByText('I am ill.')).toBeVisible();
  });

  it('says when the appointment does not exist', async () => {
    await renderApp();

    await openScreen('AppointmentDetail', { appointmentId: 'deleted-appointment' });

    expect(screen.getByText('This is no longer available.')).toBeVisible();
  });

  it.each([
    { elapsedMs: 59_000, buttonCount: 1 },
    { elapsedMs: 60_000, buttonCount: 0 },
  ])(
    'with one minute left to edit has $buttonCount edit buttons after $elapsedMs ms',
    async ({ elapsedMs, buttonCount }) => {
      const rating = buildRating({ editable_until: '2027-02-01T10:11-05:00' });
      await renderDetail(buildPastAppointment({ rating }));

      await advanceTime(elapsedMs);

      expect(screen.queryAllByRole('button', { name: 'Edit rating' })).toHaveLength(buttonCount);
    },
  );

  it('removes a rating that is no longer editable', async () => {
    const rating = buildRating({ editable_until: '2027-01-31T10:00-05:00' });
    await renderDetail(buildPastAppointment({ rating }));
    await pressButton('Remove rating');

    await pressButton('Yes, remove it');

    expect(screen.getByText('Rating removed')).toBeOnTheScreen();
    expect(screen.queryByText('Very thorough.')).toBeNull();
  });
});

describe('for the doctor', () => {
  async function openCancelSheet() {
    const app = await renderDetail(buildAppointment(), buildDoctorUser());
    await pressButton('Cancel visit');
    return app;
  }

  it("shows the patient's birth year and sex", async () => {
    await renderDetail(buildAppointment(), buildDoctorUser());

    expect(screen.getByText('Born 1958 · Female')).toBeVisible();
  });

  it('requires a reason to cancel', async () => {
    await openCancelSheet();
    await fillField('Reason', '  ');

    await pressButton('Cancel and tell the patient');

    expect(screen.getByText('Tell the patient why you are cancelling')).toBeVisible();
  });

  it('cancels with the reason', async () => {
    await openCancelSheet();
    await fillField('Reason', 'I am ill.');

    await pressButton('Cancel and tell the patient');

    expect(screen.getByText('Cancelled by you')).toBeVisible();
    expect(screen.getByText('I am ill.')).toBeVisible();
  });

  it('does not carry a typed reason over to another appointment', async () => {
    const appointments = [
      buildAppointment({ id: 'first' }),
      buildAppointment({ id: 'second', starts_at: '2027-02-04T09:00-05:00' }),
    ];
    await renderApp({ user: buildDoctorUser(), appointments });
    await openScreen('AppointmentDetail', { appointmentId: 'first' });
    await openScreen('AppointmentDetail', { appointmentId: 'second' });
    await pressButton('Cancel visit');
    await fillField('Reason', 'I am ill.');

    await openScreen('AppointmentDetail', { appointmentId: 'first' });

    expect(screen.queryByDisplayValue('I am ill.')).toBeNull();
  });

  it('keeps the reason when the request fails', async () => {
    const { api } = await openCancelSheet();
    await fillField('Reason', 'I am ill.');
    api.failure = 'offline';

    await pressButton('Cancel and tell the patient');

    expect(screen.getByText(/Check your connection/)).toBeVisible();
    expect(screen.getByDisplayValue('I am ill.')).toBeVisible();
  });
});
