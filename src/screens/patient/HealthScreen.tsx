import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TabHeader } from '../../components/common/TabHeader';
import { AddReadingButtons } from '../../components/readings/AddReadingButtons';
import { HealthOverview } from '../../components/readings/HealthOverview';
import { UploadBanners } from '../../components/readings/UploadBanners';
import { ReportRow } from '../../components/report/ReportRow';
import { FollowedPatients } from '../../components/sharing/FollowedPatients';
import { useCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useOverviewPreload } from '../../hooks/readings/queries';
import { useSharedPatients } from '../../hooks/sharing/patients';
import type { ScreenProps } from '../../navigation/types';
import { readingKindValues } from '../../services/schema.generated';
import { formatDate } from '../../utils/format/dates';
import { getLocalDate } from '../../utils/localTime';

export function HealthScreen({ navigation }: ScreenProps<'Health'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = getLocalDate(useNow());
  const patientsQuery = useSharedPatients();
  useOverviewPreload(user.id);

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.health')}
          overline={formatDate(today, 'weekdayMonthDay')}
          actions={
            <IconButton
              icon="people-outline"
              label={t('sharing.title')}
              isInHeader
              onPress={() => navigation.navigate('Sharing')}
            />
          }
        />
      }
    >
      <HealthOverview
        patientId={user.id}
        kinds={readingKindValues}
        header={<UploadBanners />}
        actions={<AddReadingButtons isCompact />}
        trendActions={<ReportRow patientId={user.id} />}
        footer={<FollowedPatients query={patientsQuery} />}
        emptyState={
          <>
            <FollowedPatients
              query={patientsQuery}
              footer={<SectionHeading title={t('sharing.patients.ownReadings')} />}
            />
            <EmptyState
              icon="pulse"
              title={t('readings.empty.title')}
              message={t('readings.empty.message')}
            >
              <AddReadingButtons />
              <Button
                label={t('imports.open')}
                variant="link"
                onPress={() => navigation.navigate('Import')}
              />
            </EmptyState>
          </>
        }
      />
    </Screen>
  );
}
