import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryPlaceholder } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { RatingForm } from '../../components/reviews/RatingForm';
import { useAppointment } from '../../hooks/appointments/queries';
import { useRatingRemoval } from '../../hooks/appointments/ratings';
import type { ScreenProps } from '../../navigation/types';

export function RateAppointmentScreen({ route, navigation }: ScreenProps<'RateAppointment'>) {
  const { t } = useTranslation();
  const query = useAppointment(route.params.appointmentId);
  const { confirmRemoval, isRemoving, isRemoved } = useRatingRemoval();
  const appointment = query.data;
  const header = <StackHeader title={t('appointments.rating.action')} />;

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  // The form is unmounted during a removal, so that leaving does not ask about unsaved changes.
  if (appointment === undefined || isRemoving || isRemoved) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  if (appointment.rating === null && appointment.ratable_until === null) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="star-outline"
            tone="warning"
            title={t('appointments.rating.closed.title')}
            message={t('appointments.rating.closed.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return <RatingForm appointment={appointment} onRemove={confirmRemoval} />;
}
