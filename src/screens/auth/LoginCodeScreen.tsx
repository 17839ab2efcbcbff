import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResendButton } from '../../components/auth/ResendButton';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Spinner } from '../../components/common/Spinner';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { CODE_LENGTH, CodeInput } from '../../components/forms/CodeInput';
import { FieldError } from '../../components/forms/FieldError';
import { spacing } from '../../constants/theme';
import { useRequestLoginCode, useSignIn } from '../../hooks/account/session';
import type { ScreenProps } from '../../navigation/types';
import { isTransientFailure } from '../../services/ApiError';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatEmail } from '../../utils/format/email';
import { showErrorToast, showToast } from '../../utils/toast';

export function LoginCodeScreen({ route }: ScreenProps<'LoginCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestLoginCode = useRequestLoginCode();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function handleError(error: unknown) {
    if (!isTransientFailure(error)) {
      setCode('');
    }
  }

  function enterCode(text: string) {
    if (signIn.isPending) {
      return;
    }
    // Pasted text can hold spaces, or the whole subject line.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    signIn.reset();
    if (digits.length === CODE_LENGTH) {
      signIn.mutate({ email, code: digits }, { onError: handleError });
    }
  }

  function handleResend() {
    requestLoginCode.mutate(email, {
      onSuccess: () => {
        enterCode('');
        setResendCount(resendCount + 1);
        showToast({ tone: 'success', title: t('auth.code.resent') });
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen header={<StackHeader title={t('auth.code.title')} />}>
      <ScrollContent>
        <Card style={styles.card}>
          <View style={styles.intro}>
            <IconTile icon="mail-unread-outline" size={56} />
            <Text color="secondaryText" isCentered>
              {t('auth.code.sentTo')}
            </Text>
            <Text variant="heading" isCentered style={styles.email}>
              {formatEmail(email)}
            </Text>
          </View>
          <CodeInput
            aria-label={t('auth.code.label')}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            hasError={signIn.isError}
            onChangeText={enterCode}
          />
          {signIn.isPending && <Spinner />}
          {signIn.isError && <FieldError message={getErrorMessage(signIn.error)} />}
          {signIn.isError && code.length === CODE_LENGTH && (
            <Button label={t('common.retry')} variant="tinted" onPress={() => enterCode(code)} />
          )}
        </Card>
        <Text color="secondaryText" isCentered>
          {t('auth.code.help')}
        </Text>
        <ResendButton
          key={resendCount}
          isLoading={requestLoginCode.isPending}
          onPress={handleResend}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
  intro: { alignItems: 'center', gap: spacing.sm },
  email: { alignSelf: 'stretch' },
});
