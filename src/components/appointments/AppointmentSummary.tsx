import { StyleSheet, View } from 'react-native';
import { useCurrentRole } from '../../hooks/account/session';
import { getAppointmentPhase } from '../../utils/appointmentState';
import {
  formatParticipantName,
  formatPatientFacts,
  formatTimeRange,
} from '../../utils/format/appointments';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import type { AppointmentProps } from './appointmentProps';
import { DateTile } from './DateTile';
import { PhaseBadge } from './PhaseBadge';

/** The date, time and status of an appointment, and its other participant. */
export function AppointmentSummary({ appointment, now }: AppointmentProps) {
  const { doctor, patient } = appointment;
  const isDoctor = useCurrentRole() === 'doctor';
  const details = isDoctor ? patient && formatPatientFacts(patient) : doctor?.clinic_name;

  return (
    <Row gap="md">
      <DateTile appointment={appointment} now={now} />
      <Row gap="xs" isSpread canWrap style={styles.content}>
        <View style={styles.texts}>
          <Text variant="item">{formatParticipantName(isDoctor ? patient : doctor)}</Text>
          <Text>{formatTimeRange(appointment)}</Text>
          <Text variant="caption" color="secondaryText">
            {details}
          </Text>
        </View>
        <PhaseBadge phase={getAppointmentPhase(appointment, now)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'flex-start' },
  texts: { maxWidth: '100%', gap: 2 },
});
