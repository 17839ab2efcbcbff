import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useMarkCompleted, useMarkNoShow } from '../../hooks/appointments/mutations';
import type { ScheduleAppointment } from '../../services/schema.generated';
import { formatParticipantName } from '../../utils/format/appointments';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function OutcomeButtons({ appointment }: { appointment: ScheduleAppointment }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const markCompleted = useMarkCompleted(appointment.id);
  const markNoShow = useMarkNoShow(appointment.id);
  const name = formatParticipantName(appointment.patient);

  async function handleNoShow() {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.noShow.title'),
      message: t('schedule.noShow.message', { name }),
      confirmLabel: t('schedule.noShow.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      markNoShow.mutate();
    }
  }

  return (
    <ButtonRow>
      <Button
        label={t('schedule.complete.action')}
        accessibilityLabel={`${t('schedule.complete.action')}: ${name}`}
        icon="checkmark"
        isCompact
        isLoading={markCompleted.isPending}
        isDisabled={markNoShow.isPending}
        onPress={markCompleted.mutate}
      />
      <Button
        label={t('schedule.noShow.action')}
        accessibilityLabel={`${t('schedule.noShow.action')}: ${name}`}
        variant="outlined"
        isCompact
        isLoading={markNoShow.isPending}
        isDisabled={markCompleted.isPending}
        onPress={handleNoShow}
      />
    </ButtonRow>
  );
}
