import { buildAppointment } from '../factories/scheduling';
import { createPage } from './FakeApi';

export function createAppointmentHandlers({ slots = [], appointments: initialAppointments = [] }) {
  let appointments = initialAppointments;

  return {
    'GET /doctors/:id/slots': () =>
      createPage(slots.filter((slot) => !appointments.some(({ slot_id }) => slot_id === slot.id))),
    'GET /appointments': () => createPage(appointments),
    'POST /appointments': ({ body }) => {
      const { starts_at } = slots.find((slot) => slot.id === body.slot_id);
      appointments = [...appointments, buildAppointment({ starts_at })];
      return appointments.at(-1);
    },
    'DELETE /appointments/:id': ({ params }) => {
      appointments = appointments.filter((appointment) => appointment.id !== params.id);
    },
  };
}
