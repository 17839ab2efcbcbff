import { differenceInCalendarDays, parseISO } from 'date-fns';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useNow } from '../../hooks/common/useNow';
import { useCreateAbsence } from '../../hooks/schedule/mutations';
import { useOwnDoctorProfile } from '../../hooks/schedule/queries';
import type { ScreenProps } from '../../navigation/types';
import { getLocalDate } from '../../utils/localTime';

export function AddAbsenceScreen({ route, navigation }: ScreenProps<'AddAbsence'>) {
  const { t } = useTranslation();
  const today = getLocalDate(useNow(), useOwnDoctorProfile().time_zone);
  const initialDate = parseISO(route.params?.date ?? today);
  const createAbsence = useCreateAbsence();
  const form = useForm({ defaultValues: { start_date: initialDate, end_date: initialDate } });
  const { control, setValue } = form;
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] });
  const dayCount = Math.max(1, differenceInCalendarDays(endDate, startDate) + 1);

  useEffect(() => {
    if (endDate < startDate) {
      setValue('end_date', startDate);
    }
  }, [startDate, endDate, setValue]);

  async function handleSubmit() {
    await createAbsence.mutateAsync({
      start_date: getLocalDate(startDate),
      end_date: getLocalDate(endDate),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('schedule.absence.add')}
      submitLabel={t('schedule.absence.submit')}
      form={form}
      onSubmit={handleSubmit}
    >
      <Card>
        <DateTimeField
          control={control}
          name="start_date"
          mode="date"
          label={t('schedule.absence.startDate')}
          minimumDate={parseISO(today)}
        />
        <DateTimeField
          control={control}
          name="end_date"
          mode="date"
          label={t('schedule.absence.endDate')}
          minimumDate={startDate}
        />
      </Card>
      <Banner
        tone="info"
        icon="sunny-outline"
        title={t('schedule.absence.dayCount', { count: dayCount })}
        message={t('schedule.absence.effect')}
      />
    </FormScreen>
  );
}
