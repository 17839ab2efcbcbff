import type { Appointment } from '../../services/schema.generated';

export interface AppointmentProps {
  appointment: Appointment;
  /** The screen's `useNow()`. */
  now: number;
}
