import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ReadingKind } from '../../services/schema.generated';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface AddReadingButtonsProps {
  kind?: ReadingKind;
  isCompact?: boolean;
}

export function AddReadingButtons({ kind, isCompact }: AddReadingButtonsProps) {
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
      <Button
        label={t('readings.addManually')}
        icon="add"
        variant="tinted"
        isCompact={isCompact}
        onPress={() => navigation.navigate('ReadingForm', { kind })}
      />
    </ButtonRow>
  );
}
