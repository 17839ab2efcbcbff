import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useSignOut } from '../../hooks/session';
import { Button } from '../common/Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return <Button label={t('account.signOut')} variant="outlined" onPress={handlePress} />;
}
