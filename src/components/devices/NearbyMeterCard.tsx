import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BluetoothErrorCode } from '../../adapters/bluetooth';
import type { DiscoveredMeter } from '../../bluetooth/types';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SummaryRow } from '../common/SummaryRow';
import { BluetoothErrorBanner } from './BluetoothErrorBanner';
import { DEVICE_ICONS } from './deviceIcons';
import { PendingStatus } from './PendingStatus';

interface NearbyMeterCardProps {
  meter: DiscoveredMeter;
  isPairing: boolean;
  isDisabled: boolean;
  /** Why the last attempt to pair `meter` failed. */
  errorCode: BluetoothErrorCode | null;
  onPair: () => void;
  onCancel: () => void;
}

export function NearbyMeterCard(props: NearbyMeterCardProps) {
  const { meter, isPairing, isDisabled, errorCode, onPair, onCancel } = props;
  const { t } = useTranslation();
  const { model, kind, canSync } = meter;

  return (
    <Card>
      <Row isSpread canWrap>
        <SummaryRow
          leading={<IconTile icon={DEVICE_ICONS[kind]} tone="neutral" size={44} />}
          title={model}
          subtitle={t(`devices.kinds.${kind}`)}
          style={styles.summary}
        >
          {!canSync && (
            <IconText icon="alert-circle" color="warning">
              {t('devices.unsupported.badge')}
            </IconText>
          )}
        </SummaryRow>
        {!isPairing && (
          <View style={styles.action}>
            <Button
              label={t(canSync ? 'devices.pairing.pair' : 'devices.unsupported.options')}
              accessibilityLabel={t(`devices.${canSync ? 'pairing' : 'unsupported'}.label`, {
                model,
              })}
              variant="tinted"
              isCompact
              isDisabled={isDisabled}
              onPress={onPair}
            />
          </View>
        )}
      </Row>
      {isPairing && (
        <>
          <PendingStatus title={t('devices.pairing.pending')} message={t('devices.pairing.hint')} />
          <Button label={t('common.cancel')} variant="outlined" isCompact onPress={onCancel} />
        </>
      )}
      {errorCode !== null && errorCode !== 'cancelled' && <BluetoothErrorBanner code={errorCode} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexBasis: '75%', flexGrow: 100 },
  // With large text, the button wraps and then fills its own line.
  action: { flexGrow: 1 },
});
