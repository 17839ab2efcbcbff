import { yupResolver } from '@hookform/resolvers/yup';
import { parseISO } from 'date-fns';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeZoneNote } from '../../components/booking/TimeZoneNote';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { MultipleChoiceField } from '../../components/forms/MultipleChoiceField';
import {
  convertToRuleInput,
  createSlotsFormSchema,
  DURATIONS_MINUTES,
  getSlotsFormDefaults,
  listDaySlots,
  RECURRENCES,
  WEEKDAYS,
  type SlotsFormValues,
} from '../../components/schedule/slotsForm';
import { SlotsPreview } from '../../components/schedule/SlotsPreview';
import { useCrossFieldValidation } from '../../hooks/common/forms';
import { useNow } from '../../hooks/common/useNow';
import { useCreateRecurrenceRule, useCreateSlots } from '../../hooks/schedule/mutations';
import { useOwnDoctorProfile } from '../../hooks/schedule/queries';
import type { ScreenProps } from '../../navigation/types';
import { formatWeekday } from '../../utils/format/schedule';
import { getLocalDate } from '../../utils/localTime';

export function AddSlotsScreen({ route, navigation }: ScreenProps<'AddSlots'>) {
  const date = route.params?.date;
  const { t } = useTranslation();
  const timeZone = useOwnDoctorProfile().time_zone;
  const now = useNow();
  const today = getLocalDate(now, timeZone);
  const createRule = useCreateRecurrenceRule();
  const createSlots = useCreateSlots();
  const form = useForm<SlotsFormValues>({
    resolver: yupResolver(createSlotsFormSchema(timeZone)),
    defaultValues: getSlotsFormDefaults(date ? 'once' : 'weekly', date ?? today),
  });
  const { control } = form;
  const { value: recurrence, onChange: setRecurrence } = useController({
    control,
    name: 'recurrence',
  }).field;
  useCrossFieldValidation(form);

  async function handleSubmit(values: SlotsFormValues) {
    if (values.recurrence === 'weekly') {
      await createRule.mutateAsync(convertToRuleInput(values));
    } else {
      await createSlots.mutateAsync(listDaySlots(values, timeZone, now));
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('schedule.addSlots.title')}
      submitLabel={t(`schedule.addSlots.submit.${recurrence}`)}
      form={form}
      onSubmit={handleSubmit}
    >
      <SegmentedControl
        options={RECURRENCES.map((value) => ({
          value,
          label: t(`schedule.addSlots.recurrences.${value}`),
        }))}
        value={recurrence}
        onChange={setRecurrence}
      />
      <Card>
        {recurrence === 'weekly' ? (
          <MultipleChoiceField
            control={control}
            name="weekdays"
            label={t('schedule.addSlots.weekdays')}
            options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
          />
        ) : (
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('schedule.addSlots.date')}
            minimumDate={parseISO(today)}
          />
        )}
        <Row gap="md" canWrap style={styles.times}>
          <View style={styles.time}>
            <DateTimeField
              control={control}
              name="start_time"
              mode="time"
              label={t('schedule.addSlots.startTime')}
            />
          </View>
          <View style={styles.time}>
            <DateTimeField
              control={control}
              name="end_time"
              mode="time"
              label={t('schedule.addSlots.endTime')}
            />
          </View>
        </Row>
        <TimeZoneNote instant={now} timeZone={timeZone} />
        <ChoiceField
          control={control}
          name="duration_minutes"
          label={t('schedule.addSlots.duration')}
          options={DURATIONS_MINUTES.map((minutes) => ({
            value: minutes,
            label: t('appointments.minutes', { minutes }),
          }))}
        />
      </Card>
      <SlotsPreview control={control} timeZone={timeZone} now={now} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
