import { isAfter } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { GrantCard } from '../../components/sharing/GrantCard';
import { OpenInvites } from '../../components/sharing/OpenInvites';
import { useNow } from '../../hooks/common/useNow';
import { useGrants } from '../../hooks/sharing/grants';
import { useInvites } from '../../hooks/sharing/invites';
import type { ScreenProps } from '../../navigation/types';

export function SharingScreen({ navigation }: ScreenProps<'Sharing'>) {
  const { t } = useTranslation();
  const now = useNow();
  const grantsQuery = useGrants();
  const invitesQuery = useInvites();
  const invites = invitesQuery.data?.filter(({ expires_at }) => isAfter(expires_at, now)) ?? [];
  const hasInvites = invites.length > 0;
  const hasGrants = Boolean(grantsQuery.data?.length);

  return (
    <Screen
      header={<StackHeader title={t('sharing.title')} />}
      footer={
        <Button
          label={t('sharing.invite.action')}
          icon="person-add-outline"
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <PagedList
        // A new invite remounts the list, which scrolls to the top and expands that invite.
        key={invites[0]?.id}
        query={grantsQuery}
        onRefresh={() => Promise.all([grantsQuery.refetch(), invitesQuery.refetch()])}
        renderItem={(grant) => <GrantCard grant={grant} now={now} />}
        header={
          <>
            {invitesQuery.isLoadingError && grantsQuery.isSuccess && (
              <Banner
                tone="warning"
                icon="alert-circle-outline"
                title={t('sharing.invite.loadFailed')}
                onPress={invitesQuery.refetch}
              />
            )}
            <OpenInvites invites={invites} />
            {(hasInvites || hasGrants) && <SectionHeading title={t('sharing.grants.title')} />}
          </>
        }
        emptyState={
          hasInvites ? (
            <Text color="secondaryText">{t('sharing.grants.awaitingAcceptance')}</Text>
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('sharing.grants.emptyTitle')}
              message={t('sharing.grants.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
