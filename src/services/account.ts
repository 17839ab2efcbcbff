import type { PickedPhoto } from '../adapters/photoPicker';
import { sendRequest } from './apiClient';
import type { DoctorProfileInput, UserChanges } from './schema.generated';

export function fetchAccount(signal: AbortSignal) {
  return sendRequest('get', '/me', { signal });
}

export function updateAccount(changes: UserChanges) {
  return sendRequest('patch', '/me', { body: changes });
}

export function deleteUser() {
  return sendRequest('delete', '/me', {});
}

export function saveDoctorProfile(profile: DoctorProfileInput) {
  return sendRequest('put', '/me/doctor-profile', { body: profile });
}

export function uploadPhoto(photo: PickedPhoto) {
  const body = new FormData();
  photo.appendTo(body, 'photo');
  return sendRequest('put', '/me/photo', { body });
}
