import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Slot } from '../../services/schema.generated';
import { formatTime } from '../../utils/format/dates';
import { Button } from '../common/Button';

export const SLOT_GUTTER = 4;
/** The window width that three buttons need at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 360;

interface SlotButtonProps {
  slot: Slot;
  timeZone: string;
  isPending: boolean;
  onPress: () => void;
}

export function SlotButton({ slot, timeZone, isPending, onPress }: SlotButtonProps) {
  const { t } = useTranslation();
  const time = formatTime(slot.starts_at, timeZone);
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.33%';

  return (
    <View style={[styles.cell, { minWidth }]}>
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

const styles = StyleSheet.create({ cell: { padding: SLOT_GUTTER } });
