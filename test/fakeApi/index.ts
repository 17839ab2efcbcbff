import { apiClient } from '../../src/services/apiClient';
import { createAccountHandlers } from './accountHandlers';
import { createAppointmentHandlers } from './appointmentHandlers';
import { createDeviceHandlers } from './deviceHandlers';
import { createDoctorHandlers } from './doctorHandlers';
import { FakeApi } from './FakeApi';
import { createImportHandlers } from './importHandlers';
import { createNotificationHandlers } from './notificationHandlers';
import { createReadingHandlers } from './readingHandlers';
import { createScheduleHandlers } from './scheduleHandlers';
import { createSharingHandlers } from './sharingHandlers';

/** Sends the app's requests to a new fake. Each handler module reads its own keys of `data`. */
export function installFakeApi({ latencyMs, ...data } = {}) {
  const api = new FakeApi();
  api.latencyMs = latencyMs;
  const handlers = {
    ...createAccountHandlers(data),
    ...createAppointmentHandlers(data),
    ...createDeviceHandlers(data),
    ...createDoctorHandlers(data),
    ...createImportHandlers(data),
    ...createNotificationHandlers(data),
    ...createReadingHandlers(data),
    ...createScheduleHandlers(data),
    ...createSharingHandlers(data),
  };
  Object.entries(handlers).forEach(([route, handler]) => api.setHandler(route, handler));
  apiClient.defaults.adapter = api.handleRequest;
  return api;
}
