import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../services/ApiError';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const CONNECTION_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const code = getFailureCode(error);
  const retryButton = (
    <Button label={t('common.retry')} icon="refresh" variant="tinted" onPress={onRetry} />
  );

  if (code === 'offline' || code === 'timeout') {
    return (
      <EmptyState
        icon={CONNECTION_ICONS[code]}
        tone="warning"
        title={t(`common.${code}.title`)}
        message={t(`common.${code}.message`)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {retryButton}
    </EmptyState>
  );
}
