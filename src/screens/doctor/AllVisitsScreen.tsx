import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { PagedVisitList } from '../../components/visits/PagedVisitList';
import { PeriodSwitch, type ListPeriod } from '../../components/visits/PeriodSwitch';
import { VisitCard } from '../../components/visits/VisitCard';

/** Unlike the schedule, this also lists cancelled appointments. */
export function AllVisitsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ListPeriod>('upcoming');

  return (
    <Screen header={<StackHeader title={t('schedule.allVisits')} />}>
      <PeriodSwitch period={period} onChange={setPeriod} />
      <PagedVisitList key={period} period={period} ItemCard={VisitCard} />
    </Screen>
  );
}
