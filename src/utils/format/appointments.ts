import { differenceInMinutes } from 'date-fns';
import { t } from 'i18next';
import type { Appointment, PatientSummary, SlotInput } from '../../services/schema.generated';
import { differsFromPhoneTime } from '../localTime';
import { formatTime, formatTimeZone } from './dates';

/** `participant` is null after the account was deleted. */
export function formatParticipantName(participant: { name: string } | null): string {
  return participant?.name ?? t('appointments.formerUser');
}

/** Returns text such as "Born 1958 · Female", with `conditions` on a second line. */
export function formatPatientFacts(
  { birth_year, sex }: PatientSummary,
  conditions?: string[] | null,
): string {
  const facts = [
    birth_year && t('appointments.birthYear', { year: birth_year }),
    sex && t(`profile.sexes.${sex}`),
  ];
  return [facts.filter(Boolean).join(' · '), conditions?.join(', ')].filter(Boolean).join('\n');
}

/** Names the clinic's time zone when the phone's differs. */
export function formatTimeRange({ starts_at, ends_at, time_zone }: Appointment): string {
  const text = `${formatTime(starts_at, time_zone)} – ${formatTime(ends_at, time_zone)}`;
  return differsFromPhoneTime(starts_at, time_zone)
    ? `${text}\n(${formatTimeZone(time_zone)})`
    : text;
}

export function formatDuration({ starts_at, ends_at }: SlotInput): string {
  return t('appointments.minutes', { minutes: differenceInMinutes(ends_at, starts_at) });
}
