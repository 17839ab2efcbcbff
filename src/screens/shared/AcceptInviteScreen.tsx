import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { NotificationPermissionCard } from '../../components/notifications/NotificationPermissionCard';
import { InviteCodeForm } from '../../components/sharing/InviteCodeForm';
import type { ScreenProps } from '../../navigation/types';
import type { Grant } from '../../services/schema.generated';
import { formatScope } from '../../utils/format/sharing';

export function AcceptInviteScreen({ navigation }: ScreenProps<'AcceptInvite'>) {
  const { t } = useTranslation();
  const [grant, setGrant] = useState<Grant>();

  if (grant === undefined) {
    return (
      <Screen header={<StackHeader title={t('sharing.accept.title')} />}>
        <ScrollContent>
          <InviteCodeForm onAccept={setGrant} />
          <Text color="secondaryText" isCentered>
            {t('sharing.accept.help')}
          </Text>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader title={t('notifications.invite_accepted.title')} />}
      footer={
        <Button
          label={t('sharing.view.open')}
          onPress={() => navigation.replace('SharedPatient', { patientId: grant.owner_id })}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('sharing.accept.doneTitle', { name: grant.owner_name })}
          message={t(`sharing.accept.${grant.grantee_role}`, { scope: formatScope(grant.scope) })}
        />
        {grant.grantee_role === 'relative' && <NotificationPermissionCard purpose="alerts" />}
      </ScrollContent>
    </Screen>
  );
}
