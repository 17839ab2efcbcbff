import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext';
import { formatDate } from '../../utils/format/dates';
import { getLocalDate, type LocalDate } from '../../utils/localTime';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

interface ScheduleToolbarProps {
  selectedDate: LocalDate;
  onPickDate: (date: LocalDate) => void;
}

export function ScheduleToolbar({ selectedDate, onPickDate }: ScheduleToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(value: Date) {
    setIsPickerOpen(false);
    onPickDate(getLocalDate(value));
  }

  return (
    <>
      <Row gap="xs" isSpread canWrap>
        <Chip
          role="button"
          label={formatDate(selectedDate, 'month')}
          isSelected={false}
          onPress={() => setIsPickerOpen(true)}
        />
        <Row gap="xs" canWrap>
          <Button
            label={t('schedule.hours')}
            icon="time-outline"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Availability')}
          />
          <Button
            label={t('schedule.allAppointments')}
            icon="list"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Appointments')}
          />
        </Row>
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          title={t('schedule.goToDate')}
          mode="date"
          value={parseISO(selectedDate)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
