import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PairedDevice } from '../../bluetooth/types';
import { formatDeviceKind } from '../../utils/format/devices';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { DEVICE_ICONS } from './deviceIcons';

interface DeviceChooserProps {
  devices: PairedDevice[];
  /** Receives undefined if `devices` is empty or the user closes the sheet. */
  onChoose: (device?: PairedDevice) => void;
}

/** Asks which of several devices to use. With fewer than two, it calls `onChoose` on mount. */
export function DeviceChooser({ devices, onChoose }: DeviceChooserProps) {
  const { t } = useTranslation();
  const hasChoice = devices.length > 1;
  const chooseFirstDevice = useEffectEvent(() => onChoose(devices[0]));

  useEffect(() => {
    if (!hasChoice) {
      chooseFirstDevice();
    }
  }, [hasChoice]);

  if (!hasChoice) {
    return null;
  }
  return (
    <Sheet title={t('devices.choose')} onClose={() => onChoose()}>
      <View>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            icon={DEVICE_ICONS[device.kind]}
            title={device.model}
            subtitle={formatDeviceKind(device)}
            onPress={() => onChoose(device)}
          />
        ))}
      </View>
    </Sheet>
  );
}
