import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useCurrentRole } from '../../hooks/account/session';
import type { AppointmentPhase } from '../../utils/appointmentState';
import { Badge } from '../common/Badge';

const PHASE_TONES: Record<AppointmentPhase, Tone> = {
  booked: 'info',
  in_progress: 'violet',
  awaiting_confirmation: 'warning',
  unconfirmed: 'neutral',
  completed: 'success',
  no_show: 'danger',
  cancelled_patient: 'neutral',
  cancelled_doctor: 'neutral',
};

export function PhaseBadge({ phase }: { phase: AppointmentPhase }) {
  const { t } = useTranslation();
  const role = useCurrentRole();
  return <Badge label={t(`appointments.phases.${role}.${phase}`)} tone={PHASE_TONES[phase]} />;
}
