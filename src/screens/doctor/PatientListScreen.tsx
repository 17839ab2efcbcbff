import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TabHeader } from '../../components/common/TabHeader';
import { AcceptInviteButton } from '../../components/sharing/AcceptInviteButton';
import { PatientList } from '../../components/sharing/PatientList';

export function PatientListScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen
      header={
        <TabHeader
          title={t('sharing.patients.doctorTitle')}
          overline={t('sharing.patients.doctorOverline')}
          actions={<AcceptInviteButton />}
          searchField={
            <SearchField placeholder={t('sharing.patients.search')} onSearch={setSearchText} />
          }
        />
      }
    >
      <PatientList searchText={searchText} />
    </Screen>
  );
}
