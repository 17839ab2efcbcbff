import { z } from 'zod';
import { definePublicRoute, defineRoute, getBearerToken } from '../../http/route.js';
import { renderLinkPage } from './link-page.js';
import {
  credentialsSchema,
  linkTokenSchema,
  loginRequestSchema,
  sessionSchema,
} from './schemas.js';
import { requestLogin, verifyLogin } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/request',
      summary: 'E-mail a login code and link',
      input: { body: loginRequestSchema },
      status: 204,
    },
    (context, { body, request }) => requestLogin(context, body.email, request.ip ?? 'unknown'),
  ),

  definePublicRoute(
    {
      method: 'get',
      path: '/auth/link',
      summary: 'Show the page that passes a login link to the app',
      input: { query: z.object({ token: linkTokenSchema }) },
      downloadType: 'text/html',
      status: 200,
    },
    (_context, { query, response }) => {
      response.send(renderLinkPage(query.token));
    },
  ),

  definePublicRoute(
    {
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a login code or link token for a session',
      input: { body: credentialsSchema },
      output: sessionSchema,
      status: 200,
    },
    (context, { body }) => verifyLogin(context, body),
  ),

  defineRoute(
    { method: 'delete', path: '/auth/session', summary: 'Sign out', input: {}, status: 204 },
    ({ db }, { request }) => deleteSession(db, getBearerToken(request)),
  ),
];
