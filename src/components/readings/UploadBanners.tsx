import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useUploadStatus } from '../../hooks/readings/uploadQueue';
import { formatNumber } from '../../utils/format/numbers';
import { Banner } from '../common/Banner';

export function UploadBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { waitingCount, rejectedEntries, hasUnreadableEntries } = useUploadStatus();
  const [rejectedEntry] = rejectedEntries;

  return (
    <>
      {waitingCount > 0 && (
        <Banner
          tone="warning"
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          title={t('readings.upload.waitingCount', { countText: formatNumber(waitingCount) })}
        />
      )}
      {rejectedEntry && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('readings.upload.rejectedCount', { count: rejectedEntries.length })}
          message={rejectedEntry.rejection}
          onPress={() =>
            navigation.navigate('ReadingDetail', { readingId: rejectedEntry.operation.reading.id })
          }
        />
      )}
      {hasUnreadableEntries && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('readings.upload.unreadable')}
          message={t('readings.upload.unreadableHint')}
        />
      )}
    </>
  );
}
