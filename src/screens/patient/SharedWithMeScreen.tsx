import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { AcceptInviteButton } from '../../components/sharing/AcceptInviteButton';
import { PatientList } from '../../components/sharing/PatientList';

export function SharedWithMeScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeader title={t('sharing.patients.title')} action={<AcceptInviteButton />} />}
    >
      <PatientList />
    </Screen>
  );
}
