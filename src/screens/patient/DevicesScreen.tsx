import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairedDevice } from '../../bluetooth/types';
import { Button } from '../../components/common/Button';
import { QueryPlaceholder } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { BluetoothUnavailable } from '../../components/devices/BluetoothUnavailable';
import { DeviceChooser } from '../../components/devices/DeviceChooser';
import { NearbyMeters } from '../../components/devices/NearbyMeters';
import { PairedDevices } from '../../components/devices/PairedDevices';
import { SyncGuidance } from '../../components/devices/SyncGuidance';
import { useBluetoothState, useDeviceSync } from '../../hooks/devices/bluetooth';
import { usePairedDevices } from '../../hooks/devices/pairedDevices';
import type { ScreenProps } from '../../navigation/types';

export function DevicesScreen({ navigation, route }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const bluetoothState = useBluetoothState();
  const { query, devices } = usePairedDevices();
  const sync = useDeviceSync();
  const [isScanRequested, setIsScanRequested] = useState(false);
  const canConnect = bluetoothState === 'on' && !sync.isPending;
  const header = <StackHeader title={t('devices.title')} />;

  function startSync(device: PairedDevice, waitForMeasurement = false) {
    setIsScanRequested(false);
    sync.mutate({ device, waitForMeasurement });
  }

  function startMeasurement(device?: PairedDevice) {
    navigation.setParams({ startSync: false });
    if (device !== undefined) {
      startSync(device, true);
    }
  }

  if (devices === undefined || bluetoothState === undefined) {
    return (
      <Screen header={header}>
        <ScrollContent>{devices ? <Skeleton /> : <QueryPlaceholder query={query} />}</ScrollContent>
      </Screen>
    );
  }
  const isScanVisible = isScanRequested || devices.length === 0;
  return (
    <Screen header={header}>
      {/* The key resets the scroll position when a sync starts. */}
      <ScrollContent key={sync.submittedAt} onRefresh={query.refetch}>
        {!sync.isIdle && <SyncGuidance summary={sync.data?.summary} />}
        {bluetoothState !== 'on' && <BluetoothUnavailable state={bluetoothState} />}
        {devices.length > 0 && (
          <PairedDevices devices={devices} sync={sync} canSync={canConnect} onSync={startSync} />
        )}
        {canConnect && isScanVisible && (
          <NearbyMeters pairedDevices={devices} onPaired={startSync} />
        )}
        {canConnect && !isScanVisible && (
          <Button
            label={t('devices.add')}
            icon="add"
            variant="link"
            onPress={() => setIsScanRequested(true)}
          />
        )}
      </ScrollContent>
      {canConnect && route.params?.startSync && (
        <DeviceChooser devices={devices} onChoose={startMeasurement} />
      )}
    </Screen>
  );
}
