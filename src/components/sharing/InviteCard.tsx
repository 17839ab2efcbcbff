import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useCancelInvite } from '../../hooks/sharing/invites';
import type { Invite } from '../../services/schema.generated';
import { formatDateTime } from '../../utils/format/dates';
import { formatInviteMessage, formatInviteSummary } from '../../utils/format/sharing';
import { showErrorToast, showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

function CodeTiles({ code }: { code: string }) {
  const { t } = useTranslation();
  const characters = [...code];
  // The spaces make a screen reader spell the code.
  const label = t('sharing.invite.codeLabel', { characters: characters.join(' ') });

  return (
    <Row accessible aria-label={label}>
      {characters.map((character, index) => (
        <View key={index} style={styles.tile}>
          <Text variant="title" color="link" maxFontSizeMultiplier={1.4}>
            {character}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function InviteCard({ invite }: { invite: Invite }) {
  const { id, code, expires_at } = invite;
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const cancellation = useCancelInvite();

  function handleSend() {
    Share.share({ message: formatInviteMessage(invite) }).catch(() =>
      showToast({ tone: 'danger', title: t('sharing.invite.sendFailed') }),
    );
  }

  function handleCopy() {
    setStringAsync(code)
      .then(() => showToast({ tone: 'success', title: t('sharing.invite.copied') }))
      .catch(showErrorToast);
  }

  async function handleCancel() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.invite.cancelTitle'),
      message: t('sharing.invite.cancelMessage', { code }),
      confirmLabel: t('sharing.invite.cancel'),
      cancelLabel: t('sharing.invite.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate(id);
    }
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading" isCentered>
          {t('sharing.invite.ready')}
        </Text>
        <Text color="secondaryText" isCentered>
          {formatInviteSummary(invite)}
        </Text>
      </View>
      <CodeTiles code={code} />
      <Text variant="caption" color="secondaryText" isCentered>
        {t('sharing.invite.expiry', { time: formatDateTime(expires_at) })}
      </Text>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label={t('sharing.invite.send')}
            icon="share-outline"
            isCompact
            onPress={handleSend}
          />
          <Button
            label={t('sharing.invite.copy')}
            icon="copy-outline"
            variant="tinted"
            isCompact
            onPress={handleCopy}
          />
        </ButtonRow>
        <Button
          label={t('sharing.invite.cancel')}
          variant="dangerLink"
          isCompact
          isLoading={cancellation.isPending}
          onPress={handleCancel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  tile: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  actions: { gap: spacing.xs },
});
