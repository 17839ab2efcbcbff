import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { DoctorSearchParams } from '../../hooks/doctors/queries';
import { timeOfDayValues } from '../../services/schema.generated';
import { formatRelativeDate } from '../../utils/format/dates';
import { listDatesFromToday } from '../../utils/localTime';
import { getPlaceTimeZone, type Place } from '../../utils/place';
import { BOOKING_WINDOW_DAYS } from '../booking/SlotGrid';
import { Chip } from '../common/Chip';
import { listSpecialtyOptions } from '../doctors/specialtyOptions';
import { FilterChip } from './FilterChip';

const RADII_KM = [2, 5, 10, 25];

interface FilterBarProps {
  filters: DoctorSearchParams;
  origin: Place | undefined;
  onChange: (changes: DoctorSearchParams) => void;
  /** Called instead of the distance filter while there is no origin to measure from. */
  onOriginRequest: () => void;
}

export function FilterBar({ filters, origin, onChange, onOriginRequest }: FilterBarProps) {
  const { t } = useTranslation();
  const timeZone = getPlaceTimeZone(origin);
  const dates = listDatesFromToday(BOOKING_WINDOW_DAYS, timeZone);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <FilterChip
        title={t('search.specialty')}
        anyLabel={t('search.anySpecialty')}
        options={listSpecialtyOptions()}
        value={filters.specialty}
        onChange={(specialty) => onChange({ specialty })}
      />
      {origin ? (
        <FilterChip
          title={t('search.distance')}
          anyLabel={t('search.anyDistance')}
          options={RADII_KM.map((value) => ({
            value,
            label: t('search.kilometres', { distance: value }),
          }))}
          value={filters.radius_km}
          onChange={(radius_km) => onChange({ radius_km })}
        />
      ) : (
        <Chip
          role="button"
          label={t('search.anyDistance')}
          isSelected={false}
          onPress={onOriginRequest}
        />
      )}
      <FilterChip
        title={t('search.day')}
        anyLabel={t('search.anyDay')}
        options={dates.map((value) => ({ value, label: formatRelativeDate(value, timeZone) }))}
        value={filters.date}
        onChange={(date) => onChange({ date })}
      />
      <FilterChip
        title={t('search.timeOfDay')}
        anyLabel={t('search.anyTime')}
        options={timeOfDayValues.map((value) => ({
          value,
          label: t(`search.timesOfDay.${value}`),
        }))}
        value={filters.time_of_day}
        onChange={(time_of_day) => onChange({ time_of_day })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
