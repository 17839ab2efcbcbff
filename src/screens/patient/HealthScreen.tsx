import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { AddReadingButtons } from '../../components/readings/AddReadingButtons';
import { HealthOverview } from '../../components/readings/HealthOverview';
import { UploadBanners } from '../../components/readings/UploadBanners';
import { useCurrentUser } from '../../hooks/session';
import { useNow } from '../../hooks/useNow';
import { readingKindValues } from '../../services/schema.generated';
import { formatDate } from '../../utils/dateFormat';
import { getLocalDate } from '../../utils/localTime';

export function HealthScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = getLocalDate(useNow());

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.health')} overline={formatDate(today, 'long')} />}
    >
      <HealthOverview
        patientId={user.id}
        kinds={readingKindValues}
        header={<UploadBanners />}
        actions={<AddReadingButtons isCompact />}
        emptyState={
          <EmptyState
            icon="pulse"
            title={t('readings.empty.title')}
            message={t('readings.empty.message')}
          >
            <AddReadingButtons />
          </EmptyState>
        }
      />
    </Screen>
  );
}
