import { useTranslation } from 'react-i18next';
import { useIsCurrentUser } from '../../hooks/account/session';
import { useReading } from '../../hooks/readings/queries';
import type { ReadingKind } from '../../services/schema.generated';
import { EmptyState } from '../common/EmptyState';
import { QueryPlaceholder } from '../common/QueryContent';
import { ReadingActions } from './ReadingActions';
import { ReadingFacts } from './ReadingFacts';
import { ReadingGuidance } from './ReadingGuidance';
import { ReadingSummary } from './ReadingSummary';
import { ReadingUploadStatus } from './ReadingUploadStatus';

interface ReadingDetailProps {
  patientId: string;
  readingId: string;
  kinds: readonly ReadingKind[];
}

export function ReadingDetail({ patientId, readingId, kinds }: ReadingDetailProps) {
  const { t } = useTranslation();
  const isOwner = useIsCurrentUser(patientId);
  const { query, reading, isDeleted } = useReading(patientId, readingId);
  const isOutOfScope = reading !== undefined && !kinds.includes(reading.kind);

  if (isDeleted || isOutOfScope) {
    return (
      <EmptyState
        icon="trash-outline"
        title={t(isOwner ? 'readings.detail.deleted' : 'readings.detail.unavailable')}
      />
    );
  }
  if (reading === undefined) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      <ReadingGuidance patientId={patientId} reading={reading} />
      <ReadingSummary reading={reading} />
      {isOwner && <ReadingUploadStatus readingId={readingId} />}
      <ReadingFacts reading={reading} isOwner={isOwner} />
      {isOwner && <ReadingActions reading={reading} />}
    </>
  );
}
