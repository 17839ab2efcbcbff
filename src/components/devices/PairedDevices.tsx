import { useTranslation } from 'react-i18next';
import type { PairedDevice } from '../../bluetooth/types';
import type { DeviceSync } from '../../hooks/devices/bluetooth';
import { SectionHeading } from '../common/SectionHeading';
import { DeviceCard } from './DeviceCard';

interface PairedDevicesProps {
  devices: PairedDevice[];
  sync: DeviceSync;
  canSync: boolean;
  onSync: (device: PairedDevice) => void;
}

/** Lists the device of the latest sync first, so that its progress and result are in view. */
export function PairedDevices({ devices, sync, canSync, onSync }: PairedDevicesProps) {
  const { t } = useTranslation();
  const isSyncTarget = (device: PairedDevice) => device.id === sync.variables?.device.id;
  const sortedDevices = [
    ...devices.filter(isSyncTarget),
    ...devices.filter((device) => !isSyncTarget(device)),
  ];

  return (
    <>
      <SectionHeading title={t('devices.paired')} />
      {sortedDevices.map((device) => (
        <DeviceCard
          key={device.id}
          device={device}
          sync={isSyncTarget(device) ? sync : undefined}
          canSync={canSync}
          onSync={() => onSync(device)}
        />
      ))}
    </>
  );
}
