import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { PagedAppointmentList } from '../../components/appointments/PagedAppointmentList';
import { PeriodSwitch, type ListPeriod } from '../../components/appointments/PeriodSwitch';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

/** Unlike the schedule, this also lists cancelled appointments. */
export function AllAppointmentsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ListPeriod>('upcoming');

  return (
    <Screen header={<StackHeader title={t('schedule.allAppointments')} />}>
      <PeriodSwitch period={period} onChange={setPeriod} />
      <PagedAppointmentList key={period} period={period} ItemCard={AppointmentCard} />
    </Screen>
  );
}
