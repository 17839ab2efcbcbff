import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useCancelAsDoctor } from '../../hooks/appointments/mutations';
import type { Appointment } from '../../services/schema.generated';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatParticipantName } from '../../utils/format/appointments';
import { formatClinicDateTime } from '../../utils/format/dates';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';

const MAX_REASON_LENGTH = 500;

const cancellationSchema = object({
  reason: string().trim().required(t('schedule.cancel.reasonRequired')),
});

/** Opens a sheet that asks for the reason. The typed text survives closing the sheet. */
export function DoctorCancelButton({ appointment }: { appointment: Appointment }) {
  const { id, patient, starts_at, time_zone } = appointment;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useCancelAsDoctor(id);
  const form = useForm({
    resolver: yupResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });

  return (
    <>
      <Button
        label={t('appointments.cancel.action')}
        variant="outlined"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('appointments.cancel.title')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <>
              {cancellation.isError && <FieldError message={getErrorMessage(cancellation.error)} />}
              <Button
                label={t('schedule.cancel.confirm')}
                variant="danger"
                isLoading={cancellation.isPending}
                onPress={form.handleSubmit(({ reason }) => cancellation.mutate(reason))}
              />
            </>
          }
        >
          <Text color="secondaryText">
            {`${formatParticipantName(patient)} · ${formatClinicDateTime(starts_at, time_zone)}`}
          </Text>
          <TextField
            control={form.control}
            name="reason"
            label={t('schedule.cancel.reason')}
            hint={t('schedule.cancel.hint')}
            multiline
            maxLength={MAX_REASON_LENGTH}
          />
        </Sheet>
      )}
    </>
  );
}
