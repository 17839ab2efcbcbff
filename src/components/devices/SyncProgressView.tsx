import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SyncProgress } from '../../bluetooth/types';
import { colors, radius, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/format/numbers';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { PendingStatus } from './PendingStatus';

interface SyncProgressViewProps {
  /** Undefined until the meter is connected. */
  progress?: SyncProgress;
  isMeasuring?: boolean;
}

export function SyncProgressView({ progress, isMeasuring }: SyncProgressViewProps) {
  const { t } = useTranslation();
  // The automatic screen lock would suspend the app during the transfer.
  useKeepAwake('meter-sync', { suppressDeactivateWarnings: true });

  if (progress === undefined || progress.receivedCount === 0) {
    const phase = isMeasuring ? 'waiting' : 'connecting';
    return (
      <PendingStatus title={t(`devices.sync.${phase}`)} message={t(`devices.sync.${phase}Hint`)} />
    );
  }
  const { receivedCount, totalCount } = progress;
  const receivedText = formatNumber(receivedCount);
  if (totalCount === null || totalCount < receivedCount) {
    return (
      <PendingStatus
        title={t('devices.sync.receiving')}
        message={t('devices.sync.receivedCount', { countText: receivedText })}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('devices.sync.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={receivedCount}
      style={styles.progress}
    >
      <Row isSpread canWrap>
        <Text variant="label" style={styles.count}>
          {t('devices.sync.progress', { receivedText, totalText: formatNumber(totalCount) })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('devices.sync.keepClose')}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(receivedCount / totalCount) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  count: { fontVariant: ['tabular-nums'] },
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.tint },
  fill: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.accent },
});
