import { apiClient } from '../../src/services/apiClient';
import { createAccountHandlers } from './accountHandlers';
import { createAppointmentHandlers } from './appointmentHandlers';
import { createDoctorHandlers } from './doctorHandlers';
import { FakeApi } from './FakeApi';
import { createNotificationHandlers } from './notificationHandlers';
import { createReadingHandlers } from './readingHandlers';
import { createScheduleHandlers } from './scheduleHandlers';

/** Sends the app's requests to a new fake. Each handler module reads its own keys of `data`. */
export function installFakeApi(data = {}) {
  const api = new FakeApi();
  const handlers = {
    ...createAccountHandlers(data),
    ...createAppointmentHandlers(data),
    ...createDoctorHandlers(data),
    ...createNotificationHandlers(data),
    ...createReadingHandlers(data),
    ...createScheduleHandlers(data),
  };
  Object.entries(handlers).forEach(([route, handler]) => api.setHandler(route, handler));
  apiClient.defaults.adapter = api.handleRequest;
  return api;
}
