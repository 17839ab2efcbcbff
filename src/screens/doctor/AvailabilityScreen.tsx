import { useTranslation } from 'react-i18next';
import { TimeZoneNote } from '../../components/booking/TimeZoneNote';
import { ListRow } from '../../components/common/ListRow';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { AvailabilityCard } from '../../components/schedule/AvailabilityCard';
import { RemoveButton } from '../../components/schedule/RemoveButton';
import { useNow } from '../../hooks/common/useNow';
import { useAvailability, useOwnDoctorProfile } from '../../hooks/schedule/queries';
import type { ScreenProps } from '../../navigation/types';
import type { Absence, RecurrenceRule } from '../../services/schema.generated';
import { formatAbsenceDates, formatRuleHours, formatWeekdays } from '../../utils/format/schedule';

function RuleRow({ rule }: { rule: RecurrenceRule }) {
  const { t } = useTranslation();
  const weekdays = formatWeekdays(rule.weekdays);
  const hours = formatRuleHours(rule);

  return (
    <ListRow
      title={weekdays}
      subtitle={t('schedule.availability.ruleSummary', { hours, minutes: rule.duration_minutes })}
      trailing={<RemoveButton resource="rule" id={rule.id} name={`${weekdays}, ${hours}`} />}
    />
  );
}

function AbsenceRow({ absence, timeZone }: { absence: Absence; timeZone: string }) {
  const { t } = useTranslation();
  const dates = formatAbsenceDates(absence, timeZone);

  return (
    <ListRow
      title={dates}
      subtitle={t('schedule.absence.bookedCount', { count: absence.booked_count })}
      trailing={<RemoveButton resource="absence" id={absence.id} name={dates} />}
    />
  );
}

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>) {
  const { t } = useTranslation();
  const timeZone = useOwnDoctorProfile().time_zone;
  const now = useNow();
  const query = useAvailability();

  return (
    <Screen header={<StackHeader title={t('schedule.availability.title')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <QueryContent query={query}>
          {({ rules, absences }) => (
            <>
              <TimeZoneNote instant={now} timeZone={timeZone} />
              <AvailabilityCard
                icon="repeat"
                title={t('schedule.availability.rules')}
                hint={t(`schedule.availability.${rules.length > 0 ? 'rulesHint' : 'noRules'}`)}
                addLabel={t('schedule.availability.addRule')}
                onAdd={() => navigation.navigate('AddSlots')}
              >
                {rules.map((rule) => (
                  <RuleRow key={rule.id} rule={rule} />
                ))}
              </AvailabilityCard>
              <AvailabilityCard
                icon="sunny-outline"
                title={t('schedule.absence.title')}
                hint={t(absences.length > 0 ? 'schedule.absence.hint' : 'schedule.absence.none')}
                addLabel={t('schedule.absence.add')}
                onAdd={() => navigation.navigate('AddAbsence')}
              >
                {absences.map((absence) => (
                  <AbsenceRow key={absence.id} absence={absence} timeZone={timeZone} />
                ))}
              </AvailabilityCard>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
