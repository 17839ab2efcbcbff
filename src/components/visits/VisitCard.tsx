import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import type { VisitProps } from './visitProps';
import { VisitSummary } from './VisitSummary';

/** A summary that opens the appointment's detail screen, above the actions in `children`. */
export function VisitCard({ appointment, now, children }: PropsWithChildren<VisitProps>) {
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('VisitDetail', { appointmentId: appointment.id })}
      >
        <VisitSummary appointment={appointment} now={now} />
      </Touchable>
      {children}
    </Card>
  );
}
