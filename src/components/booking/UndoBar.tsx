import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../constants/theme';
import { useUndoBooking } from '../../hooks/appointments/booking';
import { useAppDispatch } from '../../hooks/common/store';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useCountdown } from '../../hooks/common/useCountdown';
import type { Appointment } from '../../services/schema.generated';
import { undoClosed } from '../../store/undoableBookingsSlice';
import { formatClinicDateTime } from '../../utils/format/dates';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function UndoBar({ appointment }: { appointment: Appointment }) {
  // The difference of two server times, so a wrong phone clock does not change it.
  const durationMs = Date.parse(appointment.undoable_until) - Date.parse(appointment.created_at);
  const time = formatClinicDateTime(appointment.starts_at, appointment.time_zone);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const undoBooking = useUndoBooking(appointment);
  const secondsLeft = useCountdown(durationMs);
  const [progress] = useState(() => new Animated.Value(1));

  useAnnouncement(t('booking.announcement', { time }));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 0,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs]);

  useEffect(() => {
    if (secondsLeft === 0 && !undoBooking.isPending) {
      dispatch(undoClosed(appointment));
    }
  }, [secondsLeft, undoBooking.isPending, appointment, dispatch]);

  return (
    <View style={styles.bar}>
      <Row gap="md" canWrap style={styles.content}>
        <IconTile icon="checkmark" tone="success" size={32} />
        <View style={styles.texts}>
          <Text variant="item" color="onPrimary">
            {t('booking.booked')}
          </Text>
          <Text variant="caption" color="onPrimary">
            {time}
          </Text>
        </View>
        <Button
          label={t('booking.undoCountdown', { seconds: secondsLeft })}
          accessibilityLabel={t('booking.undo')}
          variant="tinted"
          isCompact
          isLoading={undoBooking.isPending}
          onPress={undoBooking.mutate}
        />
      </Row>
      <Animated.View style={[styles.progress, { transform: [{ scaleX: progress }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  content: { justifyContent: 'flex-end', padding: spacing.md },
  texts: { flexGrow: 1, flexBasis: 110 },
  progress: { height: 4, backgroundColor: colors.accent, transformOrigin: 'left' },
});
