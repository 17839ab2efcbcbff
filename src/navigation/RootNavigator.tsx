import { ConfirmationProvider } from '../components/common/ConfirmationProvider';
import { useLoginLink } from '../hooks/account/loginLink';
import { useOptionalUser } from '../hooks/account/session';
import { useSignedOutCleanup } from '../hooks/notifications/localReminders';
import { LoginLinkScreen } from '../screens/auth/LoginLinkScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { SetupNavigator } from './SetupNavigator';

export function RootNavigator() {
  const user = useOptionalUser();
  const isVerifyingLink = useLoginLink();
  useSignedOutCleanup();

  if (user === undefined) {
    return isVerifyingLink ? <LoginLinkScreen /> : <AuthNavigator />;
  }
  const hasProfile = user.role === 'patient' || user.doctor_profile !== null;
  // A dialog can show health data, so it unmounts when the session ends.
  return (
    <ConfirmationProvider>
      {hasProfile ? <MainNavigator /> : <SetupNavigator />}
    </ConfirmationProvider>
  );
}
