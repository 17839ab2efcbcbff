import type { Appointment } from '../../services/schema.generated';

export interface VisitProps {
  appointment: Appointment;
  /** The screen's `useNow()`. */
  now: number;
}
