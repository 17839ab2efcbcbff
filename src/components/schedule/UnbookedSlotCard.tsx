import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { useToggleSlotBlock } from '../../hooks/schedule/mutations';
import type { ScheduleSlot } from '../../services/schema.generated';
import { formatDuration } from '../../utils/format/appointments';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { RemoveButton } from './RemoveButton';

export function UnbookedSlotCard({ slot, timeLabel }: { slot: ScheduleSlot; timeLabel: string }) {
  const { t } = useTranslation();
  const toggleBlock = useToggleSlotBlock(slot);
  const isFree = slot.status === 'free';
  const blockedLabel = t(slot.absence_id ? 'schedule.absence.title' : 'schedule.slot.blocked');
  const actionLabel = t(isFree ? 'schedule.slot.block' : 'schedule.slot.unblock');

  return (
    <Row isSpread canWrap style={[styles.card, isFree ? styles.free : styles.blocked]}>
      <Row gap="xs">
        {!isFree && <Icon name="lock-closed-outline" size={16} />}
        <Text color="secondaryText">
          {isFree ? t('schedule.slot.free', { duration: formatDuration(slot) }) : blockedLabel}
        </Text>
      </Row>
      <Row style={styles.actions}>
        <Button
          label={toggleBlock.isPending ? '' : actionLabel}
          accessibilityLabel={`${actionLabel} ${timeLabel}`}
          variant="link"
          isCompact
          isLoading={toggleBlock.isPending}
          onPress={toggleBlock.mutate}
        />
        <RemoveButton resource="slot" id={slot.id} name={timeLabel} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingLeft: spacing.md, borderRadius: radius.card, borderWidth: 1 },
  free: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  blocked: { borderColor: colors.muted, backgroundColor: colors.muted },
  actions: { gap: 0, marginLeft: 'auto' },
});
