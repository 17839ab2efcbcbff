import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import type { AppointmentProps } from './appointmentProps';
import { AppointmentSummary } from './AppointmentSummary';

/** A summary that opens the appointment's detail screen, above the actions in `children`. */
export function AppointmentCard({
  appointment,
  now,
  children,
}: PropsWithChildren<AppointmentProps>) {
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      >
        <AppointmentSummary appointment={appointment} now={now} />
      </Touchable>
      {children}
    </Card>
  );
}
