import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPhotoUri } from '../../hooks/doctors/queries';
import type { DoctorSummary } from '../../services/schema.generated';
import { formatMoney } from '../../utils/format/numbers';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ClinicCard } from '../doctors/ClinicCard';
import { OwnRatingCard } from '../reviews/OwnRatingCard';
import { AppointmentSharingCard } from '../sharing/AppointmentSharingCard';
import type { AppointmentProps } from './appointmentProps';
import { AppointmentTimeCard } from './AppointmentTimeCard';
import { ParticipantRow } from './ParticipantRow';
import { PatientActions } from './PatientActions';

function DoctorLinkCard({ doctor }: { doctor: DoctorSummary | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (doctor === null) {
    return (
      <Card>
        <ParticipantRow participant={null} />
      </Card>
    );
  }
  const details: string[] = [t(`specialties.${doctor.specialty}`)];
  if (doctor.fee !== null) {
    details.push(t('doctor.feePerAppointment', { fee: formatMoney(doctor.fee, doctor.currency) }));
  }
  return (
    <Card onPress={() => navigation.navigate('DoctorProfile', { doctorId: doctor.id })}>
      <ParticipantRow
        participant={doctor}
        photoUri={getPhotoUri(doctor)}
        details={details.join(' · ')}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
}

export function PatientAppointmentDetail({ appointment, now }: AppointmentProps) {
  const { doctor, rating } = appointment;

  return (
    <>
      <AppointmentTimeCard appointment={appointment} now={now}>
        <PatientActions appointment={appointment} now={now} />
      </AppointmentTimeCard>
      <DoctorLinkCard doctor={doctor} />
      {doctor && <AppointmentSharingCard appointment={appointment} doctorName={doctor.name} />}
      {rating && <OwnRatingCard rating={rating} now={now} />}
      {doctor && <ClinicCard doctor={doctor} />}
    </>
  );
}
