import { t } from 'i18next';
import type { DoctorSummary } from '../../services/schema.generated';
import { formatNumber } from './numbers';

export function formatPractice(doctor: DoctorSummary): string {
  return `${t(`specialties.${doctor.specialty}`)} · ${doctor.clinic_name}`;
}

export function formatDistance(distanceKm: number): string {
  return t('search.kilometres', { distance: formatNumber(distanceKm, distanceKm < 100 ? 1 : 0) });
}
