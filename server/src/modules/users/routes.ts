import { defineRoute, getBearerToken } from '../../http/route.js';
import { deleteAccount } from './deletion.js';
import { userChangesSchema, userSchema } from './schemas.js';
import { getAccount, updateAccount } from './service.js';

export const userRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      summary: "Get the caller's account",
      input: {},
      output: userSchema,
      status: 200,
    },
    (context, { request }) => getAccount(context, getBearerToken(request)),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/me',
      summary: "Update the caller's account",
      input: { body: userChangesSchema },
      output: userSchema,
      status: 200,
    },
    async (context, { body, request }) => {
      const user = await updateAccount(context, body);
      return getAccount({ ...context, user }, getBearerToken(request));
    },
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/me',
      summary: "Delete the caller's account and data immediately",
      input: {},
      status: 204,
    },
    (context) => deleteAccount(context),
  ),
];
