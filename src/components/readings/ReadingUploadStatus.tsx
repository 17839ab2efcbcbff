import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/session';
import { useEnqueueOperation, useQueueEntries } from '../../hooks/readings/uploadQueue';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** The upload state of one of the user's own readings. */
export function ReadingUploadStatus({ readingId }: { readingId: string }) {
  const { t } = useTranslation();
  const entry = useQueueEntries(useCurrentUser().id).get(readingId);
  const enqueueOperation = useEnqueueOperation();

  if (entry === undefined) {
    return null;
  }
  if (entry.rejection === undefined) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={t('readings.upload.waiting')}
        message={t('readings.upload.waitingHint')}
      />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('readings.upload.rejected')}
        message={entry.rejection}
      />
      <Button
        label={t('readings.upload.retry')}
        icon="refresh"
        variant="outlined"
        onPress={() => enqueueOperation(entry.operation)}
      />
    </>
  );
}
