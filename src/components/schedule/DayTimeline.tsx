import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SlotsByDate } from '../../hooks/schedule/queries';
import { hasStarted, isBookable } from '../../utils/appointmentState';
import { formatRelativeDate } from '../../utils/format/dates';
import { countDaysFromToday, type LocalDate } from '../../utils/localTime';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { SlotRow } from './SlotRow';

interface DayTimelineProps {
  date: LocalDate;
  slotsByDate: SlotsByDate;
  timeZone: string;
  now: number;
  onSelectDate: (date: LocalDate) => void;
}

export function DayTimeline({ date, slotsByDate, timeZone, now, onSelectDate }: DayTimelineProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slots = slotsByDate[date] ?? [];
  const dayOffset = countDaysFromToday(date, timeZone);
  // A slot that passed without a booking allows no action.
  const rows = slots
    .filter((slot) => slot.appointment !== null || !hasStarted(slot, now))
    .map((slot) => <SlotRow key={slot.id} slot={slot} timeZone={timeZone} now={now} />);

  if (dayOffset < 0) {
    return rows.length > 0 ? (
      rows
    ) : (
      <EmptyState icon="time-outline" title={t('schedule.emptyDay.past')} />
    );
  }
  const actions = (
    <ButtonRow>
      <Button
        label={t('schedule.addSlotsOnDay')}
        icon="add"
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('AddSlots', { date })}
      />
      {slots.some((slot) => isBookable(slot, now)) && (
        <Button
          label={t('schedule.takeDayOff')}
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('AddAbsence', { date })}
        />
      )}
    </ButtonRow>
  );
  if (rows.length === 0) {
    const title = t(slots.length > 0 ? 'schedule.emptyDay.finished' : 'schedule.emptyDay.noSlots');
    const nextDate = Object.keys(slotsByDate)
      .sort()
      .find((slotDate) => slotDate > date);
    return (
      <EmptyState icon="calendar-clear-outline" title={title}>
        {nextDate !== undefined && (
          <Button
            label={t('schedule.showNextDay', { date: formatRelativeDate(nextDate, timeZone) })}
            isCompact
            onPress={() => onSelectDate(nextDate)}
          />
        )}
        {actions}
      </EmptyState>
    );
  }
  return (
    <>
      {rows}
      {actions}
    </>
  );
}
