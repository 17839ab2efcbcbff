import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/session';
import {
  useDeleteReading,
  useEnqueueOperation,
  useQueueEntries,
} from '../../hooks/readings/uploadQueue';
import type { Reading } from '../../services/schema.generated';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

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

export function ReadingActions({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteReading = useDeleteReading();

  async function handleDelete() {
    if (await deleteReading(reading)) {
      navigation.goBack();
    }
  }

  return (
    <>
      {reading.source === 'manual' ? (
        <Button
          label={t('readings.detail.edit')}
          icon="create-outline"
          variant="tinted"
          onPress={() => navigation.navigate('ReadingForm', { reading })}
        />
      ) : (
        <Text variant="caption" color="secondaryText" isCentered>
          {t('errors.reading_not_editable')}
        </Text>
      )}
      <Button
        label={t('readings.detail.delete')}
        icon="trash-outline"
        variant="dangerLink"
        onPress={handleDelete}
      />
    </>
  );
}
