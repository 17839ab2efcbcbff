import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAcceptInvite } from '../../hooks/sharing/invites';
import { isTransientFailure } from '../../services/ApiError';
import type { Grant } from '../../services/schema.generated';
import { getErrorMessage } from '../../utils/errorMessage';
import { extractInviteCode } from '../../utils/inviteCode';
import { showErrorToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { CODE_LENGTH, CodeInput } from '../forms/CodeInput';
import { FieldError } from '../forms/FieldError';

export function InviteCodeForm({ onAccept }: { onAccept: (grant: Grant) => void }) {
  const { t } = useTranslation();
  const acceptance = useAcceptInvite();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleError(error: unknown) {
    setErrorMessage(getErrorMessage(error));
    if (!isTransientFailure(error)) {
      setCode('');
    }
  }

  function enterCode(newCode: string | undefined) {
    if (acceptance.isPending) {
      return;
    }
    setCode(newCode ?? '');
    setErrorMessage(newCode === undefined ? t('sharing.accept.noCode') : undefined);
    if (newCode?.length === CODE_LENGTH) {
      acceptance.mutate(newCode, { onSuccess: (grant) => onAccept(grant), onError: handleError });
    }
  }

  function handlePaste() {
    getStringAsync()
      .then((text) => enterCode(extractInviteCode(text) || undefined))
      .catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.intro}>
        <IconTile icon="key-outline" size={56} />
        <Text color="secondaryText" isCentered>
          {t('sharing.accept.intro')}
        </Text>
      </View>
      <CodeInput
        aria-label={t('sharing.accept.label')}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        value={code}
        hasError={errorMessage !== undefined}
        onChangeText={(text) => enterCode(extractInviteCode(text))}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {code.length === CODE_LENGTH ? (
        <Button
          label={t(acceptance.isError ? 'common.retry' : 'sharing.accept.checking')}
          variant="tinted"
          isLoading={acceptance.isPending}
          onPress={() => enterCode(code)}
        />
      ) : (
        <Button
          label={t('sharing.accept.paste')}
          icon="clipboard-outline"
          variant="tinted"
          onPress={handlePaste}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  intro: { alignItems: 'center', gap: spacing.sm },
});
