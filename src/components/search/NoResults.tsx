import { useTranslation } from 'react-i18next';
import type { DoctorSearchParams } from '../../hooks/doctors/queries';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface NoResultsProps {
  params: DoctorSearchParams;
  onChange: (changes: DoctorSearchParams) => void;
}

/** Offers to remove each filter that is set. */
export function NoResults({ params, onChange }: NoResultsProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search"
      title={t('search.noResults')}
      message={params.q ? t('search.checkSpelling') : undefined}
    >
      {params.radius_km !== undefined && (
        <Button
          label={t('search.removeDistance')}
          variant="tinted"
          onPress={() => onChange({ radius_km: undefined })}
        />
      )}
      {(params.date ?? params.time_of_day) !== undefined && (
        <Button
          label={t('search.removeTime')}
          variant="tinted"
          onPress={() => onChange({ date: undefined, time_of_day: undefined })}
        />
      )}
      {params.specialty !== undefined && (
        <Button
          label={t('search.removeSpecialty')}
          variant="tinted"
          onPress={() => onChange({ specialty: undefined })}
        />
      )}
    </EmptyState>
  );
}
