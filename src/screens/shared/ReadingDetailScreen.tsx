import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { ReadingAccessGate } from '../../components/readings/ReadingAccessGate';
import { ReadingDetail } from '../../components/readings/ReadingDetail';
import { useCurrentUser } from '../../hooks/account/session';
import { useSharedPatient } from '../../hooks/sharing/patients';
import type { ScreenProps } from '../../navigation/types';

export function ReadingDetailScreen({ route }: ScreenProps<'ReadingDetail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { readingId, patientId = user.id } = route.params;
  const patientName = useSharedPatient(patientId).data?.name;

  return (
    <Screen header={<StackHeader title={t('readings.detail.title')} subtitle={patientName} />}>
      <ReadingAccessGate patientId={patientId}>
        {(kinds) => (
          <ScrollContent>
            <ReadingDetail patientId={patientId} readingId={readingId} kinds={kinds} />
          </ScrollContent>
        )}
      </ReadingAccessGate>
    </Screen>
  );
}
