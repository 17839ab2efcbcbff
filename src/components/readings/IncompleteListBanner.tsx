import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

interface IncompleteListBannerProps {
  query: Pick<UseQueryResult, 'isLoadingError' | 'refetch'>;
}

/** Says that a list holds only queued readings, because its first page failed to load. */
export function IncompleteListBanner({ query }: IncompleteListBannerProps) {
  const { t } = useTranslation();

  if (!query.isLoadingError) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="cloud-offline-outline"
      title={t('readings.history.incomplete')}
      message={t('readings.history.incompleteHint')}
      onPress={query.refetch}
    />
  );
}
