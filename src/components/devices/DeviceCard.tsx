import { useTranslation } from 'react-i18next';
import type { PairedDevice } from '../../bluetooth/types';
import { useNow } from '../../hooks/common/useNow';
import type { DeviceSync } from '../../hooks/devices/bluetooth';
import { useUnpairDevice } from '../../hooks/devices/pairedDevices';
import { formatDeviceKind } from '../../utils/format/devices';
import { formatAge } from '../../utils/format/readings';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { SummaryRow } from '../common/SummaryRow';
import { Text } from '../common/Text';
import { DEVICE_ICONS } from './deviceIcons';
import { SyncProgressView } from './SyncProgressView';
import { SyncResultView } from './SyncResultView';

interface DeviceCardProps {
  device: PairedDevice;
  /** The latest sync, if it belongs to `device`. */
  sync?: DeviceSync;
  canSync: boolean;
  onSync: () => void;
}

export function DeviceCard({ device, sync, canSync, onSync }: DeviceCardProps) {
  const { t } = useTranslation();
  const unpairDevice = useUnpairDevice();
  const { model } = device;

  if (sync?.isPending) {
    return (
      <Card>
        <DeviceSummary device={device} />
        <SyncProgressView
          progress={sync.progress}
          isMeasuring={sync.variables.waitForMeasurement}
        />
        <Button label={t('common.cancel')} variant="outlined" isCompact onPress={sync.cancel} />
      </Card>
    );
  }
  return (
    <Card>
      <DeviceSummary device={device} />
      {sync?.isSuccess && <SyncResultView result={sync.data} />}
      {sync?.isError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('readings.upload.writeFailed')}
          message={t('readings.upload.writeFailedHint')}
        />
      )}
      <ButtonRow>
        <Button
          label={t('devices.sync.start')}
          accessibilityLabel={t('devices.sync.label', { model })}
          icon="sync"
          variant="tinted"
          isCompact
          isDisabled={!canSync}
          onPress={onSync}
        />
        <Button
          label={t('devices.unpair.confirm')}
          accessibilityLabel={t('devices.unpair.label', { model })}
          variant="outlined"
          isCompact
          onPress={() => unpairDevice(device)}
        />
      </ButtonRow>
    </Card>
  );
}

function DeviceSummary({ device }: { device: PairedDevice }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <SummaryRow
      accessible
      leading={<IconTile icon={DEVICE_ICONS[device.kind]} size={48} />}
      title={device.model}
      subtitle={formatDeviceKind(device)}
    >
      <Text variant="caption" color="secondaryText">
        {device.last_sync_at === null
          ? t('devices.neverSynced')
          : t('devices.lastSync', { age: formatAge(device.last_sync_at, now) })}
      </Text>
    </SummaryRow>
  );
}
