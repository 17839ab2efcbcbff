import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAppointmentPhase } from '../../utils/appointmentState';
import { formatTimeRange } from '../../utils/format/appointments';
import { formatDate } from '../../utils/format/dates';
import { getLocalDate } from '../../utils/localTime';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import type { AppointmentProps } from './appointmentProps';
import { DateTile } from './DateTile';
import { PhaseBadge } from './PhaseBadge';

/** The first card of the detail screen: time and status, above the actions in `children`. */
export function AppointmentTimeCard({
  appointment,
  now,
  children,
}: PropsWithChildren<AppointmentProps>) {
  const { starts_at, time_zone, cancel_reason } = appointment;
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap="md">
        <DateTile appointment={appointment} now={now} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {formatDate(getLocalDate(starts_at, time_zone), 'long')}
          </Text>
          <Text>{formatTimeRange(appointment)}</Text>
          <PhaseBadge phase={getAppointmentPhase(appointment, now)} />
        </View>
      </Row>
      {cancel_reason !== null && (
        <Banner
          tone="warning"
          icon="chatbubble-outline"
          title={t('appointments.cancelReason')}
          message={cancel_reason}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, alignItems: 'flex-start', gap: 2 } });
