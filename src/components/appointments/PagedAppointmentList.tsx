import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '../../hooks/appointments/queries';
import { useNow } from '../../hooks/common/useNow';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import type { AppointmentProps } from './appointmentProps';
import { NoAppointments } from './NoAppointments';
import type { ListPeriod } from './PeriodSwitch';

interface PagedAppointmentListProps {
  period: ListPeriod;
  ItemCard: ComponentType<AppointmentProps>;
}

export function PagedAppointmentList({ period, ItemCard }: PagedAppointmentListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useAppointments(period);

  return (
    <PagedList
      query={query}
      header={
        Boolean(query.data?.length) && (
          <Text variant="label" color="secondaryText">
            {t(`appointments.captions.${period}`)}
          </Text>
        )
      }
      renderItem={(appointment) => <ItemCard appointment={appointment} now={now} />}
      emptyState={<NoAppointments period={period} />}
    />
  );
}
