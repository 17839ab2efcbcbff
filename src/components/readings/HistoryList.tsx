import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCurrentUser } from '../../hooks/account/session';
import { useReadingHistory, useReadingsRefresh } from '../../hooks/readings/queries';
import type { ReadingKind } from '../../services/schema.generated';
import { EmptyState } from '../common/EmptyState';
import { DerivedPagedList } from '../common/PagedList';
import { SegmentedControl } from '../common/SegmentedControl';
import { AddReadingButtons } from './AddReadingButtons';
import { IncompleteListBanner } from './IncompleteListBanner';
import { listKindOptions } from './kindOptions';
import { groupByDay, ReadingDay } from './ReadingDay';

interface HistoryListProps {
  patientId: string;
  kinds: readonly ReadingKind[];
}

export function HistoryList({ patientId, kinds }: HistoryListProps) {
  const { t } = useTranslation();
  const isOwner = useIsCurrentUser(patientId);
  const [chosenKind, setChosenKind] = useState<ReadingKind>();
  const kind = kinds.find((candidate) => candidate === chosenKind);
  const { query, readings } = useReadingHistory(patientId, kind);
  const refreshReadings = useReadingsRefresh(patientId);
  const days = useMemo(() => groupByDay(readings), [readings]);
  const kindOptions = [
    { value: undefined, label: t('readings.history.all') },
    ...listKindOptions(kinds),
  ];

  return (
    <DerivedPagedList
      query={query}
      items={days}
      renderItem={(day) => <ReadingDay patientId={patientId} day={day} />}
      onRefresh={refreshReadings}
      header={
        <>
          {days.length > 0 && <IncompleteListBanner query={query} />}
          {kinds.length > 1 && (
            <SegmentedControl options={kindOptions} value={kind} onChange={setChosenKind} />
          )}
        </>
      }
      emptyState={
        <EmptyState icon="pulse" title={t(`readings.history.empty.${kind ?? 'all'}`)}>
          {isOwner && <AddReadingButtons kind={kind} />}
        </EmptyState>
      }
    />
  );
}
