import { useTranslation } from 'react-i18next';
import { useCurrentUser, useIsCurrentUser } from '../../hooks/account/session';
import { useDeleteReading } from '../../hooks/readings/deletion';
import type { Reading } from '../../services/schema.generated';
import { formatRelativeDate } from '../../utils/format/dates';
import { formatValueWithUnit } from '../../utils/format/readings';
import { getLocalDate, type LocalDate } from '../../utils/localTime';
import { ListGroup } from '../common/ListGroup';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { ReadingRow } from './ReadingRow';

interface Day {
  id: LocalDate;
  readings: Reading[];
}

/** Groups by each reading's own local date, newest day first. */
export function groupByDay(readings: Reading[]): Day[] {
  const days = new Map<LocalDate, Day>();
  for (const reading of readings) {
    const date = getLocalDate(reading.measured_at, reading.utc_offset_minutes);
    const day = days.get(date) ?? { id: date, readings: [] };
    day.readings.push(reading);
    days.set(date, day);
  }
  return [...days.values()].sort((first, second) => (first.id < second.id ? 1 : -1));
}

export function ReadingDay({ patientId, day }: { patientId: string; day: Day }) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const isOwner = useIsCurrentUser(patientId);
  const deleteReading = useDeleteReading();

  function renderRow(reading: Reading) {
    const row = <ReadingRow key={reading.id} patientId={patientId} reading={reading} />;
    if (!isOwner) {
      return row;
    }
    const label = t('readings.deletion.label', { value: formatValueWithUnit(reading, units) });
    return (
      <SwipeToDelete key={reading.id} label={label} onDelete={() => deleteReading(reading)}>
        {row}
      </SwipeToDelete>
    );
  }

  return (
    <ListGroup title={formatRelativeDate(day.id, day.readings[0]?.utc_offset_minutes)}>
      {day.readings.map(renderRow)}
    </ListGroup>
  );
}
