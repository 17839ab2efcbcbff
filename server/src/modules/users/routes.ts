import { defineRoute } from '../../http/route.js';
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
    getAccount,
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
    (context, { body }) => updateAccount(context, body),
  ),
];
