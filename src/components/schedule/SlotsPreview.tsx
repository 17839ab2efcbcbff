import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../utils/format/dates';
import { Banner } from '../common/Banner';
import { getNoSlotsMessage, listDaySlots, type SlotsFormValues } from './slotsForm';

interface SlotsPreviewProps {
  control: Control<SlotsFormValues>;
  timeZone: string;
  now: number;
}

export function SlotsPreview({ control, timeZone, now }: SlotsPreviewProps) {
  const { t } = useTranslation();
  // Without `compute`, useWatch types every value as optional.
  const values = useWatch({ control, compute: (formValues: SlotsFormValues) => formValues });
  const startTimes = listDaySlots(values, timeZone, now).map((slot) =>
    formatTime(slot.starts_at, timeZone),
  );
  const firstTime = startTimes.at(0);
  const lastTime = startTimes.at(-1);

  if (firstTime === undefined || lastTime === undefined) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t('schedule.addSlots.noSlots')}
        message={getNoSlotsMessage(values, timeZone)}
      />
    );
  }
  const count = startTimes.length;
  const weeklyCount = count * values.weekdays.length;
  return (
    <Banner
      tone="info"
      icon="calendar-outline"
      title={
        values.recurrence === 'weekly'
          ? t('schedule.addSlots.weeklySlotCount', { count, weeklyCount })
          : t('schedule.addSlots.slotCount', { count })
      }
      message={t('schedule.addSlots.startTimes', { count, firstTime, lastTime })}
    />
  );
}
