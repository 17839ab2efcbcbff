import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { bookAppointment, undoBooking } from './booking.js';
import { getAppointment, listAppointments } from './queries.js';
import { appointmentQuerySchema, appointmentSchema, bookingInputSchema } from './schemas.js';

export const appointmentRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/appointments',
      summary: "List the caller's appointments",
      input: { query: appointmentQuerySchema },
      output: createPageSchema(appointmentSchema),
      status: 200,
    },
    (context, { query }) => listAppointments(context, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/appointments',
      summary: 'Book a slot',
      role: 'patient',
      input: { body: bookingInputSchema },
      output: appointmentSchema,
      status: 201,
    },
    async (context, { body }) => {
      const appointment = await bookAppointment(context, body.slot_id);
      return getAppointment(context, appointment.id);
    },
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/appointments/:id',
      summary: 'Undo a booking',
      role: 'patient',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => undoBooking(context, params.id),
  ),
];
