import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ManualEntryButton, type ManualEntryButtonProps } from './ManualEntryButton';

export function AddReadingButtons({ kind, isCompact }: ManualEntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        label={t('readings.measure')}
        icon="bluetooth"
        isCompact={isCompact}
        onPress={() => navigation.navigate('Devices', { startSync: true })}
      />
      <ManualEntryButton kind={kind} isCompact={isCompact} />
    </ButtonRow>
  );
}
