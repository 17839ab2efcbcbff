import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBeforeDeadline } from '../../utils/appointmentState';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import type { AppointmentProps } from './appointmentProps';
import { ChangeActions } from './ChangeActions';

export function PatientActions({ appointment, now }: AppointmentProps) {
  const { id, doctor, status, ratable_until } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (status === 'booked') {
    return <ChangeActions appointment={appointment} now={now} />;
  }
  if (doctor === null) {
    return null;
  }
  return (
    <ButtonRow>
      {isBeforeDeadline(ratable_until, now) && (
        <Button
          label={t('appointments.rating.action')}
          icon="star-outline"
          isCompact
          onPress={() => navigation.navigate('RateAppointment', { appointmentId: id })}
        />
      )}
      <Button
        label={t('appointments.bookAgain')}
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('DoctorProfile', { doctorId: doctor.id })}
      />
    </ButtonRow>
  );
}
