import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { getFailureCode } from '../../services/ApiError';
import { Banner } from './Banner';

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isRefetchError' | 'refetch'>;
}

/** Says that the data on screen may be outdated, while offline or after a failed refetch. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || getFailureCode(query.error) === 'offline';

  if (query.data === undefined || !(isOffline || query.isRefetchError)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t(isOffline ? 'common.offline.title' : 'common.refreshFailed')}
      message={t('common.staleData')}
      onPress={query.refetch}
    />
  );
}
