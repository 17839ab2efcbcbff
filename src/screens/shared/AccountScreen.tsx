import { useTranslation } from 'react-i18next';
import { AccountHeader } from '../../components/account/AccountHeader';
import { ExportRow } from '../../components/account/ExportRow';
import { SignOutButton } from '../../components/account/SignOutButton';
import { UnitsRow } from '../../components/account/UnitsRow';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { VerificationBanner } from '../../components/doctors/VerificationBanner';
import { useAccountRefresh } from '../../hooks/account/profile';
import { useCurrentUser } from '../../hooks/account/session';
import type { ScreenProps } from '../../navigation/types';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const accountQuery = useAccountRefresh();
  const isPatient = user.role === 'patient';

  return (
    <Screen header={<AccountHeader user={user} />}>
      <ScrollContent onRefresh={accountQuery.refetch}>
        {user.doctor_profile?.verified === false && <VerificationBanner />}
        <ListGroup title={t('account.profile')}>
          <ListRow
            icon="create-outline"
            title={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          {!isPatient && (
            <ListRow
              icon="eye-outline"
              title={t('search.ownProfile')}
              onPress={() => navigation.navigate('DoctorProfile', { doctorId: user.id })}
            />
          )}
        </ListGroup>
        <ListGroup title={t('sharing.title')}>
          {isPatient && (
            <ListRow
              icon="people-outline"
              title={t('sharing.title')}
              onPress={() => navigation.navigate('Sharing')}
            />
          )}
          {isPatient && (
            <ListRow
              icon="eye-outline"
              title={t('sharing.patients.title')}
              onPress={() => navigation.navigate('SharedWithMe')}
            />
          )}
          <ListRow
            icon="key-outline"
            title={t('sharing.accept.title')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
        </ListGroup>
        <ListGroup title={t('account.preferences')}>
          <UnitsRow />
          {isPatient && (
            <ListRow
              icon="bluetooth-outline"
              title={t('devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
          )}
          <ListRow
            icon="notifications-outline"
            title={t('account.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </ListGroup>
        <ListGroup title={t('account.data')}>
          {isPatient && (
            <ListRow
              icon="push-outline"
              title={t('imports.open')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
          {isPatient && <ExportRow />}
          <ListRow
            icon="trash-outline"
            title={t('account.deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
