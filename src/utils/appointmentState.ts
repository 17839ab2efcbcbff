import type { Appointment, AppointmentStatus, Slot } from '../services/schema.generated';

/** The status, with `booked` divided by the current time. */
export type AppointmentPhase =
  AppointmentStatus | 'in_progress' | 'awaiting_confirmation' | 'unconfirmed';

/** A null `deadline` means that the server does not offer the action. */
export function isBeforeDeadline(deadline: string | null, now: number): boolean {
  return deadline !== null && now < Date.parse(deadline);
}

export function hasStarted({ starts_at }: Pick<Slot, 'starts_at'>, now: number): boolean {
  return now >= Date.parse(starts_at);
}

export function isBookable(slot: Slot, now: number): boolean {
  return slot.status === 'free' && !hasStarted(slot, now);
}

export function getAppointmentPhase(
  appointment: Pick<Appointment, 'status' | 'starts_at' | 'ends_at'> &
    Partial<Pick<Appointment, 'doctor'>>,
  now: number,
): AppointmentPhase {
  if (appointment.status !== 'booked' || !hasStarted(appointment, now)) {
    return appointment.status;
  }
  if (now < Date.parse(appointment.ends_at)) {
    return 'in_progress';
  }
  // A deleted doctor can never record the outcome.
  return appointment.doctor === null ? 'unconfirmed' : 'awaiting_confirmation';
}
