import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MeterAddress } from '../../bluetooth/types';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface UnsupportedMeterSheetProps {
  meter: MeterAddress;
  onClose: () => void;
}

export function UnsupportedMeterSheet({ meter, onClose }: UnsupportedMeterSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handleManualEntry() {
    onClose();
    navigation.navigate('ReadingForm', { kind: meter.kind === 'glucometer' ? 'glucose' : 'bp' });
  }

  function handleImport() {
    onClose();
    navigation.navigate('Import');
  }

  return (
    <Sheet title={t('devices.unsupported.title', { model: meter.model })} onClose={onClose}>
      <Text color="secondaryText">{t('devices.unsupported.message')}</Text>
      <View>
        <ListRow
          icon="add"
          title={t('readings.addManually')}
          subtitle={t('devices.unsupported.manualHint')}
          onPress={handleManualEntry}
        />
        <ListRow
          icon="document-text-outline"
          title={t('devices.unsupported.import')}
          subtitle={t('devices.unsupported.importHint')}
          onPress={handleImport}
        />
      </View>
    </Sheet>
  );
}
