import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export function ManualEntryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('readings.addManually')}
      icon="add"
      variant="tinted"
      onPress={() => navigation.navigate('ReadingForm')}
    />
  );
}
