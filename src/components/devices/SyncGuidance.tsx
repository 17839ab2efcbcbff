import { useTranslation } from 'react-i18next';
import type { OffScaleResult, SyncSummary } from '../../bluetooth/types';
import { useCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useLatestReading } from '../../hooks/readings/queries';
import { isCurrentReading } from '../../utils/readingRules';
import { GuidanceCard } from '../readings/GuidanceCard';
import { GuidanceSteps } from '../readings/GuidanceSteps';
import { LatestReadingGuidance } from '../readings/ReadingGuidance';

const HI_STEPS = ['retest', 'callDoctor', 'callEmergency'] as const;

/** Guidance for the latest value of each kind. A HI or LO counts as a glucose value. */
export function SyncGuidance({ summary }: { summary?: SyncSummary }) {
  const patientId = useCurrentUser().id;
  const now = new Date(useNow());
  const { reading } = useLatestReading(patientId, 'glucose');
  const offScaleRecord = summary?.offScaleRecords
    .flatMap(({ result, measuredAt }) => (measuredAt === null ? [] : { result, measuredAt }))
    .filter(({ measuredAt }) => isCurrentReading(measuredAt, now))
    .filter(({ measuredAt }) => reading === undefined || measuredAt >= reading.measured_at)
    .sort((first, second) => Date.parse(first.measuredAt) - Date.parse(second.measuredAt))
    .at(-1);

  return (
    <>
      {offScaleRecord ? (
        <OffScaleGuidance result={offScaleRecord.result} />
      ) : (
        <LatestReadingGuidance patientId={patientId} kind="glucose" />
      )}
      <LatestReadingGuidance patientId={patientId} kind="bp" />
    </>
  );
}

function OffScaleGuidance({ result }: { result: OffScaleResult }) {
  const { t } = useTranslation();
  const footnote = t('devices.guidance.relativesNotTold');

  if (result === 'lo') {
    return <GuidanceCard guidance="very_low_glucose" footnote={footnote} />;
  }
  return (
    <GuidanceSteps
      tone="danger"
      title={t('devices.guidance.hiTitle')}
      steps={HI_STEPS.map((step) => t(`devices.guidance.${step}`))}
      footnote={footnote}
    />
  );
}
