import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { RadioCards } from '../../components/forms/RadioCards';
import { ScopeOptions } from '../../components/sharing/ScopeOptions';
import { useCreateInvite } from '../../hooks/sharing/invites';
import type { ScreenProps } from '../../navigation/types';
import { granteeRoleValues, type GranteeRole, type Scope } from '../../services/schema.generated';

const ROLE_ICONS = { relative: 'people', doctor: 'medkit' } as const;
/** The second press of a double tap would otherwise reach the previous screen's Invite button. */
const CLOSE_DELAY_MS = 400;

export function InviteScreen({ navigation }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const [role, setRole] = useState<GranteeRole>('relative');
  const [scope, setScope] = useState<Scope>('both');
  // Own state, because the mutation's isPending changes only after a timer tick.
  const [isSubmitting, setIsSubmitting] = useState(false);
  const roleOptions = granteeRoleValues.map((value) => ({
    value,
    icon: ROLE_ICONS[value],
    label: t(`sharing.roles.${value}.title`),
    description: t(`sharing.roles.${value}.description`),
  }));

  useEffect(() => {
    if (!createInvite.isSuccess) {
      return undefined;
    }
    const timeoutId = setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [createInvite.isSuccess, navigation]);

  function handleCreate() {
    setIsSubmitting(true);
    createInvite.mutate({ grantee_role: role, scope }, { onError: () => setIsSubmitting(false) });
  }

  return (
    <Screen
      header={<StackHeader title={t('sharing.invite.title')} />}
      footer={
        <Button
          label={t('sharing.invite.create')}
          isLoading={isSubmitting}
          onPress={handleCreate}
        />
      }
    >
      <ScrollContent>
        <SectionHeading title={t('sharing.invite.roleQuestion')} />
        <RadioCards options={roleOptions} value={role} onChange={setRole} />
        <SectionHeading title={t('sharing.scopeQuestion')} />
        <ScopeOptions value={scope} onChange={setScope} />
        <Text variant="caption" color="secondaryText">
          {t('sharing.privacy')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
