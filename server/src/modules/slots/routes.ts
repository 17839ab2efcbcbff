import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createRecurrenceRule, listRecurrenceRules } from './recurrence-rules.js';
import {
  recurrenceRuleInputSchema,
  recurrenceRuleSchema,
  slotInputSchema,
  slotSchema,
} from './schemas.js';
import { createSlot, listFreeSlots } from './service.js';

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
];
