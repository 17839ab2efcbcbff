import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { SlotsByDate } from '../../hooks/schedule/queries';
import { formatDate } from '../../utils/format/dates';
import { formatDayCaption } from '../../utils/format/schedule';
import { getLocalDate, isInCurrentYear, type LocalDate } from '../../utils/localTime';
import { Button } from '../common/Button';
import { DayStrip } from '../common/DayStrip';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { ScheduleToolbar } from './ScheduleToolbar';

interface DaySelectorProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  /** Undefined until the schedule has loaded. */
  slotsByDate?: SlotsByDate;
  timeZone: string;
  now: number;
  stripKey: number;
  onSelect: (date: LocalDate) => void;
  /** Selects a date that may be outside the visible part of the strip. */
  onScrollToDate: (date: LocalDate) => void;
}

export function DaySelector(props: DaySelectorProps) {
  const { dates, selectedDate, slotsByDate, timeZone, now, stripKey, onSelect, onScrollToDate } =
    props;
  const { t } = useTranslation();
  const today = getLocalDate(now, timeZone);
  const days = dates.map((date) => ({
    date,
    caption: slotsByDate ? formatDayCaption(slotsByDate[date] ?? [], now) : '–',
  }));

  return (
    <>
      <ScheduleToolbar selectedDate={selectedDate} onPickDate={onScrollToDate} />
      <DayStrip
        key={stripKey}
        days={days}
        selectedDate={selectedDate}
        timeZone={timeZone}
        onSelect={onSelect}
      />
      <Row isSpread canWrap style={styles.titleRow}>
        <Text role="heading" variant="heading">
          {formatDate(
            selectedDate,
            isInCurrentYear(selectedDate, timeZone) ? 'long' : 'monthDayYear',
          )}
        </Text>
        {selectedDate !== today && (
          <Button
            label={t('common.today')}
            variant="link"
            isCompact
            onPress={() => onScrollToDate(today)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Has the height of the Today button also without it, so that the timeline does not move.
  titleRow: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', marginVertical: -spacing.xs },
});
