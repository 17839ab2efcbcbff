import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import type { PatientOverview } from '../../services/schema.generated';
import { SectionHeading } from '../common/SectionHeading';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { PatientCard } from './PatientCard';

const MAX_CARD_COUNT = 3;

interface FollowedPatientsProps {
  query: UseInfiniteQueryResult<PatientOverview[]>;
  footer?: ReactNode;
}

/** The start of "Shared with me" on the Health tab. It is empty for a user who follows nobody. */
export function FollowedPatients({ query, footer }: FollowedPatientsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const patients = query.data ?? [];
  const hasMore = patients.length > MAX_CARD_COUNT;

  if (patients.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('sharing.patients.title')}
        onSeeAll={hasMore ? () => navigation.navigate('SharedWithMe') : undefined}
      />
      <StaleDataBanner query={query} />
      {patients.slice(0, MAX_CARD_COUNT).map((patient) => (
        <PatientCard key={patient.id} patient={patient} now={now} />
      ))}
      {footer}
    </>
  );
}
