import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorCode } from '../../adapters/bluetooth';
import type { PairedDevice } from '../../bluetooth/types';
import { colors } from '../../constants/theme';
import { useMeterScan } from '../../hooks/devices/bluetooth';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { SectionHeading } from '../common/SectionHeading';
import { Text } from '../common/Text';
import { ManualEntryButton } from '../readings/ManualEntryButton';
import { PairingList } from './PairingList';

interface NearbyMetersProps {
  pairedDevices: PairedDevice[];
  onPaired: (device: PairedDevice) => void;
}

/** Scans on mount, and lists the meters that are not paired yet. */
export function NearbyMeters({ pairedDevices, onPaired }: NearbyMetersProps) {
  const { t } = useTranslation();
  const scan = useMeterScan();
  const isScanning = scan.isIdle || scan.isPending;
  const errorCode = scan.error && getErrorCode(scan.error);
  const meters = scan.meters.filter((meter) =>
    pairedDevices.every((device) => device.ble_id !== meter.ble_id),
  );
  const rescanProps = { label: t('devices.scan.again'), onPress: scan.mutate };

  if (meters.length === 0 && !isScanning) {
    return (
      <EmptyState
        icon="search"
        tone={errorCode ? 'warning' : 'info'}
        title={t(errorCode ? `devices.errors.${errorCode}.title` : 'devices.scan.empty')}
        message={t(errorCode ? `devices.errors.${errorCode}.message` : 'devices.scan.emptyHint')}
      >
        <Button {...rescanProps} icon="refresh" />
        <ManualEntryButton />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeading title={t('devices.scan.title')} trailing={isScanning && <ScanIndicator />} />
      {meters.length === 0 ? (
        <EmptyState
          icon="bluetooth"
          title={t('devices.scan.searching')}
          message={t('devices.scan.searchingHint')}
        />
      ) : (
        <>
          <PairingList
            meters={meters}
            pairedDevices={pairedDevices}
            onPairingStart={scan.cancel}
            onPaired={onPaired}
          />
          <Text variant="caption" color="secondaryText" isCentered>
            {t('devices.scan.hint')}
          </Text>
        </>
      )}
      {!isScanning && <Button {...rescanProps} icon="refresh" variant="link" />}
    </>
  );
}

function ScanIndicator() {
  const { t } = useTranslation();
  return (
    <Row>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="caption" color="secondaryText">
        {t('devices.scan.scanning')}
      </Text>
    </Row>
  );
}
