import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { Coordinates } from '../../utils/geography';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function CurrentPositionButton({ onSelect }: { onSelect: (position: Coordinates) => void }) {
  const { t } = useTranslation();
  const { location, openSystemSettings } = useAdapters();
  const request = useMutation({ mutationFn: () => location.getCurrentPosition() });
  const failure = request.data && 'failure' in request.data ? request.data.failure : undefined;

  function handlePress() {
    request.mutate(undefined, {
      onSuccess: (result) => 'position' in result && onSelect(result.position),
    });
  }

  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          icon="location-outline"
          title={t(`place.${failure}`)}
          message={t('place.typeInstead')}
        />
      )}
      <Button
        label={t('place.useCurrentPosition')}
        icon="navigate"
        variant="tinted"
        isLoading={request.isPending}
        onPress={handlePress}
      />
      {failure === 'denied' && (
        <Button label={t('common.openSettings')} variant="link" onPress={openSystemSettings} />
      )}
    </>
  );
}
