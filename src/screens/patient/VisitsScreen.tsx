import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { TabHeader } from '../../components/common/TabHeader';
import { NoVisits } from '../../components/visits/NoVisits';
import { PagedVisitList } from '../../components/visits/PagedVisitList';
import { PatientVisitCard } from '../../components/visits/PatientVisitCard';
import { PeriodSwitch, type ListPeriod } from '../../components/visits/PeriodSwitch';
import { useAppointments } from '../../hooks/appointments';
import { useNow } from '../../hooks/useNow';
import type { Appointment } from '../../services/schema.generated';

/** Not virtualized: the booking limit keeps this list short. */
function UpcomingVisits({ query }: { query: UseInfiniteQueryResult<Appointment[]> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const ratableQuery = useAppointments('ratable');
  const ratableAppointments = ratableQuery.data ?? [];

  function renderCard(appointment: Appointment) {
    return <PatientVisitCard key={appointment.id} appointment={appointment} now={now} />;
  }

  return (
    <ScrollContent onRefresh={() => Promise.all([query.refetch(), ratableQuery.refetch()])}>
      <StaleDataBanner query={query} />
      <QueryContent query={query}>{(appointments) => appointments.map(renderCard)}</QueryContent>
      {ratableAppointments.length > 0 && <SectionHeading title={t('visits.rating.prompt')} />}
      {ratableAppointments.map(renderCard)}
      {query.data?.length === 0 && (
        <NoVisits period="upcoming">
          <Button
            label={t('visits.findDoctor')}
            icon="search"
            onPress={() => navigation.navigate('Home', { screen: 'DoctorsTab' })}
          />
        </NoVisits>
      )}
    </ScrollContent>
  );
}

export function VisitsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ListPeriod>('upcoming');
  const upcomingQuery = useAppointments('upcoming');
  const count = upcomingQuery.data?.length;
  const overline =
    count === undefined ? t('visits.overline') : t('visits.upcomingCount', { count });

  return (
    <Screen header={<TabHeader title={t('visits.title')} overline={overline} />}>
      <PeriodSwitch period={period} onChange={setPeriod} />
      {period === 'upcoming' ? (
        <UpcomingVisits query={upcomingQuery} />
      ) : (
        <PagedVisitList period="past" ItemCard={PatientVisitCard} />
      )}
    </Screen>
  );
}
