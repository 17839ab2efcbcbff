import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteReading } from '../../hooks/readings/deletion';
import type { Reading } from '../../services/schema.generated';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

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
