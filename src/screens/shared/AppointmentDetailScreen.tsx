import { useTranslation } from 'react-i18next';
import { DoctorAppointmentDetail } from '../../components/appointments/DoctorAppointmentDetail';
import { PatientAppointmentDetail } from '../../components/appointments/PatientAppointmentDetail';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { StaleDataBanner } from '../../components/common/StaleDataBanner';
import { useCurrentRole } from '../../hooks/account/session';
import { useAppointment } from '../../hooks/appointments/queries';
import { useNow } from '../../hooks/common/useNow';
import type { ScreenProps } from '../../navigation/types';

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useAppointment(route.params.appointmentId);
  const AppointmentDetail =
    useCurrentRole() === 'doctor' ? DoctorAppointmentDetail : PatientAppointmentDetail;

  return (
    <Screen header={<StackHeader title={t('appointments.detailTitle')} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <QueryContent query={query}>
          {/* A notification can switch this screen to another appointment. */}
          {(appointment) => (
            <AppointmentDetail key={appointment.id} appointment={appointment} now={now} />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
