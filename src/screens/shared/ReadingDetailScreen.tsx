import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { ReadingAccessGate } from '../../components/readings/ReadingAccessGate';
import { ReadingDetail } from '../../components/readings/ReadingDetail';
import { useCurrentUser } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/types';

export function ReadingDetailScreen({ route }: ScreenProps<'ReadingDetail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { readingId, patientId = user.id } = route.params;

  return (
    <Screen header={<StackHeader title={t('readings.detail.title')} />}>
      <ReadingAccessGate patientId={patientId}>
        {() => (
          <ScrollContent>
            <ReadingDetail patientId={patientId} readingId={readingId} />
          </ScrollContent>
        )}
      </ReadingAccessGate>
    </Screen>
  );
}
