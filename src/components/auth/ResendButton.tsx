import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/common/useCountdown';
import { Button, type ButtonProps } from '../common/Button';
import { Text } from '../common/Text';

const RESEND_DELAY_MS = 30_000;

export function ResendButton(props: Pick<ButtonProps, 'isLoading' | 'onPress'>) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(RESEND_DELAY_MS);

  if (secondsLeft > 0) {
    return (
      <Text variant="label" color="secondaryText" isCentered>
        {t('auth.code.resendIn', { count: secondsLeft })}
      </Text>
    );
  }
  return <Button label={t('auth.code.resend')} variant="tinted" {...props} />;
}
