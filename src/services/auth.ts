import { sendRequest } from './apiClient';
import type { Credentials } from './schema.generated';

export function requestLoginCode(email: string) {
  return sendRequest('post', '/auth/request', { body: { email } });
}

export function createSession(credentials: Credentials) {
  return sendRequest('post', '/auth/verify', { body: credentials });
}

export function deleteSession(token: string) {
  return sendRequest('delete', '/auth/session', { token });
}
