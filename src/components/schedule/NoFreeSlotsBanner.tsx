import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../hooks/schedule/queries';
import { isBookable } from '../../utils/appointmentState';
import { getLocalDate, listDatesFromToday } from '../../utils/localTime';
import { getScheduleRange } from '../../utils/scheduleRange';
import { BOOKING_WINDOW_DAYS } from '../booking/SlotGrid';
import { Banner } from '../common/Banner';

/** Shows while the search omits the doctor because the booking window has no free slot. */
export function NoFreeSlotsBanner({ timeZone, now }: { timeZone: string; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slotsByDate = useSchedule(getScheduleRange(getLocalDate(now, timeZone), timeZone)).data;
  const hasFreeSlot = listDatesFromToday(BOOKING_WINDOW_DAYS, timeZone).some((date) =>
    slotsByDate?.[date]?.some((slot) => isBookable(slot, now)),
  );

  if (slotsByDate === undefined || hasFreeSlot) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="calendar-outline"
      title={t('schedule.noFreeSlots.title')}
      message={t('schedule.noFreeSlots.message')}
      onPress={() => navigation.navigate('AddSlots')}
    />
  );
}
