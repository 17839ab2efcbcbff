import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getAppointment } from '../appointments/queries.js';
import { appointmentSchema } from '../appointments/schemas.js';
import { listGrants } from './grant-queries.js';
import { changeScope, revokeGrant, shareWithDoctor } from './grants.js';
import { acceptInvite } from './invite-acceptance.js';
import { cancelInvite, createInvite, listOpenInvites } from './invites.js';
import { listSharedPatients } from './patient-list.js';
import { patientPageSchema, patientQuerySchema, sharedPatientSchema } from './patient-schemas.js';
import { getSharedPatient } from './patients.js';
import {
  grantQuerySchema,
  grantSchema,
  inviteCodeInputSchema,
  inviteInputSchema,
  inviteSchema,
  scopeInputSchema,
} from './schemas.js';

export const sharingRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/invites',
      summary: "List the caller's open invites, newest first",
      role: 'patient',
      input: {},
      output: createPageSchema(inviteSchema),
      status: 200,
    },
    async (context) => createSinglePage(await listOpenInvites(context)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/invites',
      summary: 'Create an invite code that works once within 48 hours',
      role: 'patient',
      input: { body: inviteInputSchema },
      output: inviteSchema,
      status: 201,
    },
    (context, { body }) => createInvite(context, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/invites/:id',
      summary: 'Cancel an open invite',
      role: 'patient',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => cancelInvite(context, params.id),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/invites/accept',
      summary: 'Exchange an invite code for a grant',
      input: { body: inviteCodeInputSchema },
      output: grantSchema,
      status: 200,
    },
    (context, { body }) => acceptInvite(context, body.code),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/appointments/:id/share',
      summary: "Create or replace the caller's grant to the doctor of an appointment",
      role: 'patient',
      input: { params: idParamsSchema, body: scopeInputSchema },
      output: appointmentSchema,
      status: 200,
    },
    async (context, { params, body }) => {
      const { doctor_id } = await getAppointment(context, params.id);
      await shareWithDoctor(context, doctor_id, body.scope);
      return getAppointment(context, params.id);
    },
  ),

  defineRoute(
    {
      method: 'get',
      path: '/grants',
      summary: 'List the active grants from or to the caller, newest first',
      input: { query: grantQuerySchema },
      output: createPageSchema(grantSchema),
      status: 200,
    },
    (context, { query }) => listGrants(context, query),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/grants/:id',
      summary: 'Change the scope of a grant as its owner',
      role: 'patient',
      input: { params: idParamsSchema, body: scopeInputSchema },
      output: grantSchema,
      status: 200,
    },
    (context, { params, body }) => changeScope(context, params.id, body.scope),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/grants/:id',
      summary: 'Revoke a grant as its owner or grantee',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => revokeGrant(context, params.id),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/shared-patients',
      summary:
        'List the patients who share with the caller, recent low or very high readings first',
      input: { query: patientQuerySchema },
      output: patientPageSchema,
      status: 200,
    },
    (context, { query }) => listSharedPatients(context, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/shared-patients/:id',
      summary: "Get a patient and the caller's current access; 403 after revocation",
      input: { params: idParamsSchema },
      output: sharedPatientSchema,
      status: 200,
    },
    (context, { params }) => getSharedPatient(context, params.id),
  ),
];
