import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { getPhotoUri } from '../../hooks/doctors/queries';
import { useChangeScope, useRevokeGrant } from '../../hooks/sharing/grants';
import type { Grant } from '../../services/schema.generated';
import { formatAge } from '../../utils/format/readings';
import { formatScope } from '../../utils/format/sharing';
import { showErrorToast } from '../../utils/toast';
import { ParticipantRow } from '../appointments/ParticipantRow';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconText } from '../common/IconText';
import { ScopeSheet } from './ScopeSheet';

function ChangeScopeButton({ grant }: { grant: Grant }) {
  const { t } = useTranslation();
  const scopeChange = useChangeScope(grant.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={t('sharing.grants.change')}
        accessibilityLabel={t('sharing.grants.changeLabel', { name: grant.grantee_name })}
        variant="link"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ScopeSheet
          grant={grant}
          submitLabel={t('sharing.grants.save')}
          mutation={scopeChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function RevokeButton({ grant }: { grant: Grant }) {
  const name = grant.grantee_name;
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const revocation = useRevokeGrant(grant);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.grants.revokeTitle', { name }),
      message: t('sharing.grants.revokeMessage'),
      confirmLabel: t('sharing.grants.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <Button
      label={t('sharing.grants.revoke')}
      accessibilityLabel={t('sharing.grants.revokeLabel', { name })}
      variant="dangerLink"
      isCompact
      isLoading={revocation.isPending}
      onPress={handlePress}
    />
  );
}

export function GrantCard({ grant, now }: { grant: Grant; now: number }) {
  const { grantee_name, grantee_photo_url, grantee_role, scope, last_viewed_at } = grant;
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <ParticipantRow
        participant={{ name: grantee_name }}
        photoUri={getPhotoUri({ photo_url: grantee_photo_url })}
        details={`${t(`sharing.roles.${grantee_role}.title`)} · ${formatScope(scope)}`}
      />
      <View style={styles.section}>
        {grantee_role === 'relative' && (
          <IconText icon="notifications-outline">
            {t('sharing.roles.relative.description')}
          </IconText>
        )}
        <IconText icon="eye-outline">
          {last_viewed_at === null
            ? t('sharing.grants.neverViewed')
            : t('sharing.grants.lastViewed', { age: formatAge(last_viewed_at, now) })}
        </IconText>
      </View>
      <View style={styles.section}>
        <Divider />
        <ButtonRow>
          <ChangeScopeButton grant={grant} />
          <RevokeButton grant={grant} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  section: { gap: spacing.xs },
});
