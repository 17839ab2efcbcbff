import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Slot } from '../../services/schema.generated';
import { formatTime } from '../../utils/format/dates';
import { Button } from '../common/Button';

export const SLOT_GUTTER = 4;

interface SlotButtonProps {
  slot: Slot;
  timeZone: string;
  isPending: boolean;
  onPress: () => void;
}

export function SlotButton({ slot, timeZone, isPending, onPress }: SlotButtonProps) {
  const { t } = useTranslation();
  const time = formatTime(slot.starts_at, timeZone);

  return (
    <View style={styles.cell}>
      {slot.status === 'booked' ? (
        <Button
          label={time}
          accessibilityLabel={t('booking.yourAppointmentAt', { time })}
          variant="success"
          isCompact
          onPress={onPress}
        />
      ) : (
        <Button
          label={isPending ? '' : time}
          accessibilityLabel={time}
          variant="tinted"
          isCompact
          isLoading={isPending}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Three columns, or fewer when large text widens the buttons.
  cell: { minWidth: '33.33%', padding: SLOT_GUTTER },
});
