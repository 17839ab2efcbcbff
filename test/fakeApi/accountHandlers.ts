import { buildDoctor, buildPatient } from '../factories/accounts';

export const SESSION_TOKEN = 'session-token-1';

export function createAccountHandlers({ user }) {
  const account = { ...(user ?? buildPatient()) };

  return {
    'POST /auth/request': () => undefined,
    'POST /auth/verify': () => ({ token: SESSION_TOKEN, user: account }),
    'DELETE /auth/session': () => undefined,
    'GET /me': () => account,
    'PATCH /me': ({ body }) => Object.assign(account, body),
    'DELETE /me': () => undefined,
    'PUT /me/doctor-profile': ({ body }) => {
      account.doctor_profile = buildDoctor({ ...account.doctor_profile, ...body });
      return account.doctor_profile;
    },
    'PUT /me/photo': () => account.doctor_profile,
  };
}
