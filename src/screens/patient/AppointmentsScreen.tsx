import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAppointments } from '../../components/appointments/NoAppointments';
import { PagedAppointmentList } from '../../components/appointments/PagedAppointmentList';
import { PatientAppointmentCard } from '../../components/appointments/PatientAppointmentCard';
import { PeriodSwitch, type ListPeriod } from '../../components/appointments/PeriodSwitch';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { TabHeader } from '../../components/common/TabHeader';
import { useAppointments } from '../../hooks/appointments/queries';
import { useNow } from '../../hooks/common/useNow';
import type { Appointment } from '../../services/schema.generated';

/** Not virtualized: the booking limit keeps this list short. */
function UpcomingAppointments({ query }: { query: UseInfiniteQueryResult<Appointment[]> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const ratableQuery = useAppointments('ratable');
  const ratableAppointments = ratableQuery.data ?? [];

  function renderCard(appointment: Appointment) {
    return <PatientAppointmentCard key={appointment.id} appointment={appointment} now={now} />;
  }

  return (
    <ScrollContent onRefresh={() => Promise.all([query.refetch(), ratableQuery.refetch()])}>
      <StaleDataBanner query={query} />
      <QueryContent query={query}>{(appointments) => appointments.map(renderCard)}</QueryContent>
      {ratableAppointments.length > 0 && <SectionHeading title={t('appointments.rating.prompt')} />}
      {ratableAppointments.map(renderCard)}
      {query.data?.length === 0 && (
        <NoAppointments period="upcoming">
          <Button
            label={t('appointments.findDoctor')}
            icon="search"
            onPress={() => navigation.navigate('Home', { screen: 'DoctorsTab' })}
          />
        </NoAppointments>
      )}
    </ScrollContent>
  );
}

export function AppointmentsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ListPeriod>('upcoming');
  const upcomingQuery = useAppointments('upcoming');
  const count = upcomingQuery.data?.length;
  const overline =
    count === undefined ? t('appointments.overline') : t('appointments.upcomingCount', { count });

  return (
    <Screen header={<TabHeader title={t('appointments.title')} overline={overline} />}>
      <PeriodSwitch period={period} onChange={setPeriod} />
      {period === 'upcoming' ? (
        <UpcomingAppointments query={upcomingQuery} />
      ) : (
        <PagedAppointmentList period="past" ItemCard={PatientAppointmentCard} />
      )}
    </Screen>
  );
}
