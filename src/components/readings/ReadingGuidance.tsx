import { useTranslation } from 'react-i18next';
import { useIsCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useLatestReading } from '../../hooks/readings/queries';
import { useQueueEntries } from '../../hooks/readings/uploadQueue';
import type { Reading, ReadingKind } from '../../services/schema.generated';
import { getGuidance } from '../../utils/readingRules';
import { GuidanceCard } from './GuidanceCard';

/** Shows guidance for as long as `reading` is dangerous and current. */
export function ReadingGuidance({ patientId, reading }: { patientId: string; reading: Reading }) {
  const { t } = useTranslation();
  const isOwner = useIsCurrentUser(patientId);
  const isUnsent = useQueueEntries(patientId).has(reading.id);
  const guidance = getGuidance(reading, new Date(useNow()));

  return (
    guidance && (
      <GuidanceCard
        guidance={guidance}
        isForRelative={!isOwner}
        footnote={isUnsent ? t('guidance.relativesNotTold') : undefined}
      />
    )
  );
}

export function LatestReadingGuidance({
  patientId,
  kind,
}: {
  patientId: string;
  kind: ReadingKind;
}) {
  const { reading } = useLatestReading(patientId, kind);
  return reading && <ReadingGuidance patientId={patientId} reading={reading} />;
}
