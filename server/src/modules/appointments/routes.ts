import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { bookAppointment, undoBooking } from './booking.js';
import { getAppointment, listAppointments } from './queries.js';
import { rescheduleAppointment } from './rescheduling.js';
import {
  appointmentQuerySchema,
  appointmentSchema,
  bookingInputSchema,
  cancellationInputSchema,
} from './schemas.js';
import { cancelAsDoctor, cancelAsPatient, recordOutcome } from './status-changes.js';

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
      method: 'get',
      path: '/appointments/:id',
      summary: "Get one of the caller's appointments",
      input: { params: idParamsSchema },
      output: appointmentSchema,
      status: 200,
    },
    (context, { params }) => getAppointment(context, params.id),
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

  defineRoute(
    {
      method: 'post',
      path: '/appointments/:id/cancel',
      summary: 'Cancel an appointment as its patient or doctor',
      input: { params: idParamsSchema, body: cancellationInputSchema },
      output: appointmentSchema,
      status: 200,
    },
    async (context, { params, body }) => {
      if (context.user.role === 'doctor') {
        await cancelAsDoctor(context, params.id, body.cancel_reason);
      } else {
        await cancelAsPatient(context, params.id);
      }
      return getAppointment(context, params.id);
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/appointments/:id/reschedule',
      summary: 'Move an appointment to another slot of the same doctor',
      role: 'patient',
      input: { params: idParamsSchema, body: bookingInputSchema },
      output: appointmentSchema,
      status: 200,
    },
    async (context, { params, body }) => {
      await rescheduleAppointment(context, params.id, body.slot_id);
      return getAppointment(context, params.id);
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/appointments/:id/complete',
      summary: 'Mark an appointment that has started as completed',
      role: 'doctor',
      input: { params: idParamsSchema },
      output: appointmentSchema,
      status: 200,
    },
    async (context, { params }) => {
      await recordOutcome(context, params.id, 'completed');
      return getAppointment(context, params.id);
    },
  ),

  defineRoute(
    {
      method: 'post',
      path: '/appointments/:id/no-show',
      summary: 'Mark an appointment that has started as a no-show',
      role: 'doctor',
      input: { params: idParamsSchema },
      output: appointmentSchema,
      status: 200,
    },
    async (context, { params }) => {
      await recordOutcome(context, params.id, 'no_show');
      return getAppointment(context, params.id);
    },
  ),
];
