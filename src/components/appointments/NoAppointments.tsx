import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import type { ListPeriod } from './PeriodSwitch';

export function NoAppointments({ period, children }: PropsWithChildren<{ period: ListPeriod }>) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={period === 'past' ? 'time-outline' : 'calendar-clear-outline'}
      title={t(`appointments.empty.${period}.title`)}
      message={t(`appointments.empty.${period}.message`)}
    >
      {children}
    </EmptyState>
  );
}
