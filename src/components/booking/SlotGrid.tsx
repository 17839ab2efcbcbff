import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { timeOfDayValues, type Slot, type TimeOfDay } from '../../services/schema.generated';
import { formatRelativeDate } from '../../utils/format/dates';
import {
  getLocalDate,
  getWallClock,
  listDatesFromToday,
  type LocalDate,
} from '../../utils/localTime';
import { Button } from '../common/Button';
import { DayStrip } from '../common/DayStrip';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';
import { SLOT_GUTTER, SlotButton } from './SlotButton';
import { TimeZoneNote } from './TimeZoneNote';

export const BOOKING_WINDOW_DAYS = 14;

interface SlotGridProps {
  /** Free slots, and the user's own booked ones, earliest first. */
  slots: Slot[];
  timeZone: string;
  initialDate?: LocalDate;
  pendingSlotId?: string;
  onSlotPress: (slot: Slot) => void;
}

function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

function addLocalTime(slot: Slot, timeZone: string) {
  const wallClock = getWallClock(slot.starts_at, timeZone);
  return {
    ...slot,
    date: getLocalDate(wallClock, 0),
    timeOfDay: getTimeOfDay(wallClock.getUTCHours()),
  };
}

export function SlotGrid({
  slots,
  timeZone,
  initialDate,
  pendingSlotId,
  onSlotPress,
}: SlotGridProps) {
  const { t } = useTranslation();
  const localSlots = useMemo(
    () => slots.map((slot) => addLocalTime(slot, timeZone)),
    [slots, timeZone],
  );
  const [firstSlot] = localSlots;
  // Fixed at mount: a refresh must not swap another day's slots in under the user's finger.
  const [chosenDate, setChosenDate] = useState(initialDate ?? firstSlot?.date);

  if (firstSlot === undefined) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('booking.noSlots')}
        message={t('booking.noSlotsHint')}
      />
    );
  }

  const selectedDate = chosenDate ?? firstSlot.date;
  const days = listDatesFromToday(BOOKING_WINDOW_DAYS, timeZone).map((date) => {
    const count = localSlots.filter((slot) => slot.date === date && slot.status === 'free').length;
    return { date, caption: t('booking.freeCount', { count }) };
  });
  const groups = timeOfDayValues
    .map((timeOfDay) => ({
      timeOfDay,
      slots: localSlots.filter(
        (slot) => slot.date === selectedDate && slot.timeOfDay === timeOfDay,
      ),
    }))
    .filter((group) => group.slots.length > 0);
  const nextDate = localSlots.find(
    (slot) => slot.date > selectedDate && slot.status === 'free',
  )?.date;

  return (
    <>
      <DayStrip
        days={days}
        selectedDate={selectedDate}
        timeZone={timeZone}
        onSelect={setChosenDate}
      />
      <TimeZoneNote instant={firstSlot.starts_at} timeZone={timeZone} />
      {groups.map((group) => (
        <View key={group.timeOfDay} style={styles.group}>
          <Text variant="label" color="secondaryText">
            {t(`search.timesOfDay.${group.timeOfDay}`)}
          </Text>
          <View style={styles.slots}>
            {group.slots.map((slot) => (
              <SlotButton
                key={slot.id}
                slot={slot}
                timeZone={timeZone}
                isPending={slot.id === pendingSlotId}
                onPress={() => onSlotPress(slot)}
              />
            ))}
          </View>
        </View>
      ))}
      {groups.length === 0 && (
        <>
          <Text color="secondaryText" isCentered>
            {t('booking.noSlotsOnDay')}
          </Text>
          {nextDate !== undefined && (
            <Button
              label={t('booking.showDay', { date: formatRelativeDate(nextDate, timeZone) })}
              variant="outlined"
              isCompact
              onPress={() => setChosenDate(nextDate)}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  slots: { flexDirection: 'row', flexWrap: 'wrap', margin: -SLOT_GUTTER },
});
