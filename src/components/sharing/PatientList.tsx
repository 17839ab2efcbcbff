import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentRole } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useSharedPatients } from '../../hooks/sharing/patients';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { PatientCard } from './PatientCard';

function NoPatients({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useCurrentRole();

  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title={t('sharing.patients.noMatchTitle')}
        message={t('sharing.patients.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('sharing.patients.emptyTitle')}
      message={t(`sharing.patients.emptyMessage.${role}`)}
    >
      <Button
        label={t('sharing.accept.title')}
        icon="key-outline"
        onPress={() => navigation.navigate('AcceptInvite')}
      />
    </EmptyState>
  );
}

export function PatientList({ searchText = '' }: { searchText?: string }) {
  const query = useSharedPatients(searchText);
  const now = useNow();

  return (
    <PagedList
      query={query}
      renderItem={(patient) => <PatientCard patient={patient} now={now} />}
      emptyState={<NoPatients isSearching={searchText !== ''} />}
    />
  );
}
