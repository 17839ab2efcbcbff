import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedPatients } from '../../hooks/sharing/patients';
import { useNow } from '../../hooks/useNow';
import { SectionHeading } from '../common/SectionHeading';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { PatientCard } from './PatientCard';

const MAX_CARD_COUNT = 3;

/** The start of "Shared with me" on the Health tab. It is empty for a user who follows nobody. */
export function FollowedPatients({ footer }: { footer?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSharedPatients();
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
