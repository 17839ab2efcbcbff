import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { DoctorVisitDetail } from '../../components/visits/DoctorVisitDetail';
import { PatientVisitDetail } from '../../components/visits/PatientVisitDetail';
import { useAppointment } from '../../hooks/appointments';
import { useCurrentRole } from '../../hooks/session';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useAppointment(route.params.appointmentId);
  const VisitDetail = useCurrentRole() === 'doctor' ? DoctorVisitDetail : PatientVisitDetail;

  return (
    <Screen header={<StackHeader title={t('visits.detailTitle')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <QueryContent query={query}>
          {/* A notification can switch this screen to another appointment. */}
          {(appointment) => (
            <VisitDetail key={appointment.id} appointment={appointment} now={now} />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
