import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '../../hooks/appointments';
import { useNow } from '../../hooks/useNow';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { NoVisits } from './NoVisits';
import type { ListPeriod } from './PeriodSwitch';
import type { VisitProps } from './visitProps';

interface PagedVisitListProps {
  period: ListPeriod;
  ItemCard: ComponentType<VisitProps>;
}

export function PagedVisitList({ period, ItemCard }: PagedVisitListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useAppointments(period);

  return (
    <PagedList
      query={query}
      header={
        Boolean(query.data?.length) && (
          <Text variant="label" color="secondaryText">
            {t(`visits.captions.${period}`)}
          </Text>
        )
      }
      renderItem={(appointment) => <ItemCard appointment={appointment} now={now} />}
      emptyState={<NoVisits period={period} />}
    />
  );
}
