import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeZoneNote } from '../../components/booking/TimeZoneNote';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { TabHeader } from '../../components/common/TabHeader';
import { VerificationBanner } from '../../components/doctors/VerificationBanner';
import { AwaitingConfirmationList } from '../../components/schedule/AwaitingConfirmationList';
import { DaySelector } from '../../components/schedule/DaySelector';
import { DayTimeline } from '../../components/schedule/DayTimeline';
import { NoFreeSlotsBanner } from '../../components/schedule/NoFreeSlotsBanner';
import { useAccountRefresh } from '../../hooks/account/profile';
import { useAppointments } from '../../hooks/appointments/queries';
import { useNow } from '../../hooks/common/useNow';
import { useOwnDoctorProfile, useSchedule } from '../../hooks/schedule/queries';
import type { ScreenProps } from '../../navigation/types';
import { getLocalDate, type LocalDate } from '../../utils/localTime';
import { getScheduleRange, listRangeDates } from '../../utils/scheduleRange';

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { clinic_name, time_zone: timeZone, verified } = useOwnDoctorProfile();
  const now = useNow();
  const today = getLocalDate(now, timeZone);
  // Undefined while today is selected, so that the selection advances at midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  // DayStrip scrolls to the selected day only when it mounts.
  const [stripKey, setStripKey] = useState(0);
  const date = chosenDate ?? today;
  const range = getScheduleRange(date, timeZone);
  const scheduleQuery = useSchedule(range);
  const awaitingQuery = useAppointments('awaiting_confirmation');
  const accountQuery = useAccountRefresh();

  function refetchAll() {
    return Promise.all([scheduleQuery.refetch(), awaitingQuery.refetch(), accountQuery.refetch()]);
  }

  function selectDate(newDate: LocalDate) {
    setChosenDate(newDate === today ? undefined : newDate);
  }

  function scrollToDate(newDate: LocalDate) {
    selectDate(newDate);
    setStripKey(stripKey + 1);
  }

  const addButton = (
    <IconButton
      icon="add"
      label={t('schedule.addSlots.title')}
      onPress={() => navigation.navigate('AddSlots')}
      isInHeader
    />
  );

  return (
    <Screen
      header={<TabHeader title={t('schedule.title')} overline={clinic_name} actions={addButton} />}
    >
      <ScrollContent onRefresh={refetchAll}>
        <StaleDataBanner query={scheduleQuery} />
        {!verified && <VerificationBanner />}
        <NoFreeSlotsBanner timeZone={timeZone} now={now} />
        <AwaitingConfirmationList appointments={awaitingQuery.data ?? []} />
        <DaySelector
          dates={listRangeDates(range)}
          selectedDate={date}
          slotsByDate={scheduleQuery.data}
          timeZone={timeZone}
          now={now}
          stripKey={stripKey}
          onSelect={selectDate}
          onScrollToDate={scrollToDate}
        />
        <TimeZoneNote instant={now} timeZone={timeZone} />
        <QueryContent query={{ ...scheduleQuery, refetch: refetchAll }}>
          {(slotsByDate) => (
            <DayTimeline
              date={date}
              slotsByDate={slotsByDate}
              timeZone={timeZone}
              now={now}
              onSelectDate={scrollToDate}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
