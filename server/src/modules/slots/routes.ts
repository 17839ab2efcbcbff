import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createAbsence, deleteAbsence, listAbsences } from './absences.js';
import {
  createRecurrenceRule,
  deleteRecurrenceRule,
  listRecurrenceRules,
} from './recurrence-rules.js';
import { scheduleQuerySchema, scheduleSchema } from './schedule-schemas.js';
import { getSchedule } from './schedule.js';
import {
  absenceInputSchema,
  absenceSchema,
  recurrenceRuleInputSchema,
  recurrenceRuleSchema,
  slotChangesSchema,
  slotInputSchema,
  slotSchema,
} from './schemas.js';
import { createSlot, deleteSlot, listFreeSlots, setSlotStatus } from './service.js';

export const slotRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/doctors/:id/slots',
      summary: "List a doctor's free slots for 14 clinic-local days",
      input: { params: idParamsSchema },
      output: createPageSchema(slotSchema),
      status: 200,
    },
    async (context, { params }) => createSinglePage(await listFreeSlots(context, params.id)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/slots',
      summary:
        "List the caller's slots and their appointments, by default for today and 28 more days",
      role: 'doctor',
      input: { query: scheduleQuerySchema },
      output: scheduleSchema,
      status: 200,
    },
    (context, { query }) => getSchedule(context, query),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/slots',
      summary: 'Create a one-off slot',
      role: 'doctor',
      input: { body: slotInputSchema },
      output: slotSchema,
      status: 201,
    },
    (context, { body }) => createSlot(context, body),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/slots/:id',
      summary: 'Block or unblock a slot',
      role: 'doctor',
      input: { params: idParamsSchema, body: slotChangesSchema },
      output: slotSchema,
      status: 200,
    },
    (context, { params, body }) => setSlotStatus(context, params.id, body.status),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/slots/:id',
      summary: 'Delete a slot that is not booked',
      role: 'doctor',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => deleteSlot(context, params.id),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/recurrence-rules',
      summary: "List the caller's weekly rules",
      role: 'doctor',
      input: {},
      output: createPageSchema(recurrenceRuleSchema),
      status: 200,
    },
    async ({ db, user }) => createSinglePage(await listRecurrenceRules(db, user.id)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/recurrence-rules',
      summary: 'Create a weekly rule and its slots',
      role: 'doctor',
      input: { body: recurrenceRuleInputSchema },
      output: recurrenceRuleSchema,
      status: 201,
    },
    (context, { body }) => createRecurrenceRule(context, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/recurrence-rules/:id',
      summary: 'Delete a weekly rule and its free slots',
      role: 'doctor',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => deleteRecurrenceRule(context, params.id),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/absences',
      summary: "List the caller's current and future absences",
      role: 'doctor',
      input: {},
      output: createPageSchema(absenceSchema),
      status: 200,
    },
    async (context) => createSinglePage(await listAbsences(context)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/absences',
      summary: 'Block a range of days; booked appointments remain',
      role: 'doctor',
      input: { body: absenceInputSchema },
      output: absenceSchema,
      status: 201,
    },
    (context, { body }) => createAbsence(context, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/absences/:id',
      summary: 'Delete an absence and free the slots that it blocked',
      role: 'doctor',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => deleteAbsence(context, params.id),
  ),
];
