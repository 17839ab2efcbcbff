import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { HistoryList } from '../../components/readings/HistoryList';
import { ReadingAccessGate } from '../../components/readings/ReadingAccessGate';
import { useCurrentUser } from '../../hooks/account/session';
import { useSharedPatient } from '../../hooks/sharing/patients';
import type { ScreenProps } from '../../navigation/types';

export function ReadingHistoryScreen({ route }: ScreenProps<'ReadingHistory'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const patientId = route.params?.patientId ?? user.id;
  const patientName = useSharedPatient(patientId).data?.name;

  return (
    <Screen header={<StackHeader title={t('readings.history.title')} subtitle={patientName} />}>
      <ReadingAccessGate patientId={patientId}>
        {(kinds) => <HistoryList patientId={patientId} kinds={kinds} />}
      </ReadingAccessGate>
    </Screen>
  );
}
