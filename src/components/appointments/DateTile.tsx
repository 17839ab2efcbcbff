import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { getAppointmentPhase } from '../../utils/appointmentState';
import { formatDate } from '../../utils/format/dates';
import { getLocalDate, isInCurrentYear } from '../../utils/localTime';
import { Text } from '../common/Text';
import type { AppointmentProps } from './appointmentProps';

export function DateTile({ appointment, now }: AppointmentProps) {
  const date = getLocalDate(appointment.starts_at, appointment.time_zone);
  const isUpcoming = ['booked', 'in_progress'].includes(getAppointmentPhase(appointment, now));
  const captionColor = isUpcoming ? 'onPrimary' : 'secondaryText';

  return (
    <View style={[styles.tile, isUpcoming && styles.upcoming]}>
      <Text variant="caption" color={captionColor}>
        {formatDate(date, 'month')}
      </Text>
      <Text variant="heading" color={isUpcoming ? 'onPrimary' : 'text'}>
        {formatDate(date, 'day')}
      </Text>
      <Text variant="caption" color={captionColor}>
        {formatDate(date, isInCurrentYear(date) ? 'weekday' : 'year')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 60,
    alignItems: 'center',
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  upcoming: { borderColor: colors.primary, backgroundColor: colors.primary },
});
