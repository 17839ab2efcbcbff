import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useSignOut } from '../../hooks/account/session';
import { useUploadStatus } from '../../hooks/readings/uploadQueue';
import { Button } from '../common/Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const { waitingCount, rejectedEntries } = useUploadStatus();
  const unsentCount = waitingCount + rejectedEntries.length;

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message:
        unsentCount > 0
          ? t('account.signOutUnsent', { count: unsentCount })
          : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return <Button label={t('account.signOut')} variant="outlined" onPress={handlePress} />;
}
