/** Returns the first page of the user's inbox. */
export async function listNotifications(user) {
  const response = await user.api.get('/notifications').expect(200);
  return response.body.items;
}

export async function listOwnSlots(doctor) {
  const response = await doctor.api.get('/slots').expect(200);
  return response.body.items;
}

export async function listSlotStatuses(doctor) {
  return (await listOwnSlots(doctor)).map((slot) => slot.status);
}

export function bookSlot(patient, slot) {
  return patient.api.post('/appointments').send({ slot_id: slot.id });
}

export function cancelAppointment(user, appointment) {
  return user.api
    .post(`/appointments/${appointment.id}/cancel`)
    .send({ cancel_reason: 'I am ill' });
}

export function rescheduleAppointment(patient, appointment, slot) {
  return patient.api.post(`/appointments/${appointment.id}/reschedule`).send({ slot_id: slot.id });
}

export function rateAppointment(patient, appointment, overrides = {}) {
  return patient.api
    .post('/ratings')
    .send({ appointment_id: appointment.id, stars: 4, ...overrides });
}

/** By default, one slot at 09:00 each Monday. */
export function postRule(doctor, overrides = {}) {
  const rule = { weekdays: [1], start_time: '09:00', end_time: '09:30', duration_minutes: 30 };
  return doctor.api.post('/recurrence-rules').send({ ...rule, ...overrides });
}

export function postAbsence(doctor, start_date, end_date = start_date) {
  return doctor.api.post('/absences').send({ start_date, end_date });
}

export function putPushToken(user, token = 'device-1', platform = 'ios') {
  return user.api.put('/me/push-token').send({ platform, token });
}
