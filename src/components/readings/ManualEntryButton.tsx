import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ReadingKind } from '../../services/schema.generated';
import { Button } from '../common/Button';

export interface ManualEntryButtonProps {
  kind?: ReadingKind;
  isCompact?: boolean;
}

export function ManualEntryButton({ kind, isCompact }: ManualEntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('readings.addManually')}
      icon="add"
      variant="tinted"
      isCompact={isCompact}
      onPress={() => navigation.navigate('ReadingForm', { kind })}
    />
  );
}
