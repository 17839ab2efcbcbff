import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { ScheduleAppointment, Slot } from '../../services/schema.generated';
import { getAppointmentPhase } from '../../utils/appointmentState';
import { formatParticipantName, formatPatientFacts } from '../../utils/format/appointments';
import { OutcomeButtons } from '../appointments/OutcomeButtons';
import { PhaseBadge } from '../appointments/PhaseBadge';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AppointmentAverages } from '../sharing/AppointmentAverages';

interface BookedSlotCardProps {
  slot: Slot;
  appointment: ScheduleAppointment;
  now: number;
}

export function BookedSlotCard({ slot, appointment, now }: BookedSlotCardProps) {
  const { id, status, patient, sharing } = appointment;
  const navigation = useNavigation();
  const phase = getAppointmentPhase({ ...slot, status }, now);
  const isInProgress = phase === 'in_progress';

  return (
    <Card style={[styles.card, isInProgress && styles.inProgress]}>
      <Touchable
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
        style={styles.summary}
      >
        <Row gap="xs" isSpread canWrap>
          <View style={styles.texts}>
            <Text variant="item">{formatParticipantName(patient)}</Text>
            {patient && (
              <Text variant="caption" color="secondaryText">
                {formatPatientFacts(patient, sharing?.conditions)}
              </Text>
            )}
          </View>
          <PhaseBadge phase={phase} />
        </Row>
      </Touchable>
      {patient && sharing && (
        <AppointmentAverages patientId={patient.id} averages={sharing.averages} />
      )}
      {isInProgress && <OutcomeButtons appointment={appointment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  inProgress: { boxShadow: `0 0 0 2px ${colors.accent}` },
  summary: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  texts: { maxWidth: '100%' },
});
