import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/booking/BookingCard';
import { Card } from '../../components/common/Card';
import { PagedList } from '../../components/common/PagedList';
import { QueryPlaceholder } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { ClinicCard } from '../../components/doctors/ClinicCard';
import { DoctorSummaryCard } from '../../components/doctors/DoctorSummaryCard';
import { VerificationBanner } from '../../components/doctors/VerificationBanner';
import { RatingSummaryCard } from '../../components/reviews/RatingSummaryCard';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { useDoctor, useFreeSlots, useReviews } from '../../hooks/doctors/queries';
import type { ScreenProps } from '../../navigation/types';

export function DoctorProfileScreen({ route }: ScreenProps<'DoctorProfile'>) {
  const { doctorId, date, distanceKm } = route.params;
  const { t } = useTranslation();
  const doctorQuery = useDoctor(doctorId);
  const slotsQuery = useFreeSlots(doctorId);
  const reviewsQuery = useReviews(doctorId);
  const doctor = doctorQuery.data;
  const header = <StackHeader title={t('doctor.title')} />;

  function refetchAll() {
    return Promise.all([doctorQuery.refetch(), slotsQuery.refetch(), reviewsQuery.refetch()]);
  }

  if (doctor === undefined) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <QueryPlaceholder query={{ ...doctorQuery, refetch: refetchAll }} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <PagedList
        query={reviewsQuery}
        onRefresh={refetchAll}
        renderItem={(review) => <ReviewCard review={review} />}
        emptyState={null}
        header={
          <>
            {!doctor.verified && <VerificationBanner />}
            <DoctorSummaryCard doctor={doctor} distanceKm={distanceKm} />
            <BookingCard doctor={doctor} slotsQuery={slotsQuery} initialDate={date} />
            {doctor.bio !== '' && (
              <Card>
                <SectionHeading title={t('doctor.about')} />
                <Text>{doctor.bio}</Text>
              </Card>
            )}
            <ClinicCard doctor={doctor} />
            <RatingSummaryCard doctor={doctor} />
          </>
        }
      />
    </Screen>
  );
}
