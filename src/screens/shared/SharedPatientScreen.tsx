import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { ReadingAccessGate } from '../../components/readings/ReadingAccessGate';
import { ReportButton } from '../../components/report/ReportButton';
import { SharedHealth } from '../../components/sharing/SharedHealth';
import { useSharedPatient } from '../../hooks/sharing/patients';
import type { ScreenProps } from '../../navigation/types';

export function SharedPatientScreen({ route }: ScreenProps<'SharedPatient'>) {
  const { patientId } = route.params;
  const { t } = useTranslation();
  const patient = useSharedPatient(patientId).data;

  return (
    <Screen
      header={
        <StackHeader
          title={patient?.name ?? t('sharing.patients.title')}
          action={patient && <ReportButton patientId={patientId} />}
        />
      }
    >
      <ReadingAccessGate patientId={patientId}>
        {() => patient && <SharedHealth patient={patient} />}
      </ReadingAccessGate>
    </Screen>
  );
}
