import { sendRequest } from './apiClient';
import type { InviteInput, Scope } from './schema.generated';
import type { QueryParams } from './types';

export function fetchInvites(signal: AbortSignal) {
  return sendRequest('get', '/invites', { signal });
}

export function createInvite(invite: InviteInput) {
  return sendRequest('post', '/invites', { body: invite });
}

export function cancelInvite(id: string) {
  return sendRequest('delete', '/invites/{id}', { path: { id } });
}

export function acceptInvite(code: string) {
  return sendRequest('post', '/invites/accept', { body: { code } });
}

export function shareWithDoctor(appointmentId: string, scope: Scope) {
  const path = { id: appointmentId };
  return sendRequest('post', '/appointments/{id}/share', { path, body: { scope } });
}

export function fetchGrants(cursor: string | undefined, signal: AbortSignal) {
  return sendRequest('get', '/grants', { query: { cursor }, signal });
}

export function changeScope(id: string, scope: Scope) {
  return sendRequest('patch', '/grants/{id}', { path: { id }, body: { scope } });
}

export function revokeGrant(id: string) {
  return sendRequest('delete', '/grants/{id}', { path: { id } });
}

export function fetchSharedPatients(
  query: QueryParams<'get', '/shared-patients'>,
  signal: AbortSignal,
) {
  return sendRequest('get', '/shared-patients', { query, signal });
}

export function fetchSharedPatient(id: string, signal: AbortSignal) {
  return sendRequest('get', '/shared-patients/{id}', { path: { id }, signal });
}
