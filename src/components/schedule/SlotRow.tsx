import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ScheduleSlot } from '../../services/schema.generated';
import { formatTime } from '../../utils/format/dates';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { BookedSlotCard } from './BookedSlotCard';
import { UnbookedSlotCard } from './UnbookedSlotCard';

interface SlotRowProps {
  slot: ScheduleSlot;
  timeZone: string;
  now: number;
}

export function SlotRow({ slot, timeZone, now }: SlotRowProps) {
  const timeLabel = formatTime(slot.starts_at, timeZone);
  const [clockTime, ...dayPeriodParts] = timeLabel.split(/\s/);

  return (
    <Row style={styles.row}>
      <View accessible style={styles.time}>
        <Text variant="item">{clockTime}</Text>
        <Text variant="caption" color="secondaryText">
          {dayPeriodParts.join(' ')}
        </Text>
      </View>
      <View style={styles.content}>
        {slot.appointment ? (
          <BookedSlotCard slot={slot} appointment={slot.appointment} now={now} />
        ) : (
          <UnbookedSlotCard slot={slot} timeLabel={timeLabel} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  time: { minWidth: 48, paddingTop: spacing.xs },
  content: { flex: 1 },
});
