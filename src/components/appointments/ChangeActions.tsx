import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useCancelAsPatient } from '../../hooks/appointments/mutations';
import { hasStarted, isBeforeDeadline } from '../../utils/appointmentState';
import { formatClinicDateTime } from '../../utils/format/dates';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Divider } from '../common/Divider';
import { IconText } from '../common/IconText';
import type { AppointmentProps } from './appointmentProps';

/** The patient's Reschedule and Cancel buttons, with their deadline. */
export function ChangeActions({ appointment, now }: AppointmentProps) {
  const { id, doctor, starts_at, time_zone, cancellable_until } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const cancellation = useCancelAsPatient(id);

  async function handleCancel(doctorName: string) {
    const time = formatClinicDateTime(starts_at, time_zone);
    const isConfirmed = await requestConfirmation({
      title: t('appointments.cancel.title'),
      message: t('appointments.cancel.message', { time, name: doctorName }),
      confirmLabel: t('appointments.cancel.confirm'),
      cancelLabel: t('appointments.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  if (doctor === null || cancellable_until === null || hasStarted(appointment, now)) {
    return null;
  }
  if (!isBeforeDeadline(cancellable_until, now)) {
    return (
      <IconText icon="information-circle-outline">{t('appointments.cancel.expired')}</IconText>
    );
  }
  return (
    <>
      <Divider />
      <IconText icon="information-circle-outline">
        {t('appointments.cancel.deadline', {
          time: formatClinicDateTime(cancellable_until, time_zone),
        })}
      </IconText>
      <ButtonRow>
        <Button
          label={t('appointments.reschedule.action')}
          variant="tinted"
          isCompact
          isDisabled={cancellation.isPending}
          onPress={() =>
            navigation.navigate('Reschedule', { appointmentId: id, doctorId: doctor.id })
          }
        />
        <Button
          label={t('appointments.cancel.action')}
          variant="outlined"
          isCompact
          isLoading={cancellation.isPending}
          onPress={() => handleCancel(doctor.name)}
        />
      </ButtonRow>
    </>
  );
}
