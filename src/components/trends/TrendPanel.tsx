import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useIsCurrentUser } from '../../hooks/account/session';
import type { ReadingKind, Trend, TrendRange } from '../../services/schema.generated';
import { formatChartSummary } from '../../utils/format/trends';
import { EmptyState } from '../common/EmptyState';
import type { TrendItem } from './chartData';
import { ChartLegend } from './ChartLegend';
import { ChartReadout } from './ChartReadout';
import { TrendChart } from './TrendChart';

interface TrendPanelProps {
  patientId: string;
  kind: ReadingKind;
  range: TrendRange;
  trend: Trend;
}

/** A chart with its readout and legend. */
export function TrendPanel({ patientId, kind, range, trend }: TrendPanelProps) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const isOwner = useIsCurrentUser(patientId);
  const [touchedItem, setTouchedItem] = useState<TrendItem>();
  // The selection ends when other data replaces the touched item.
  const selectedItem = [...trend.points, ...trend.buckets].find((item) => item === touchedItem);
  const { statistics } = trend;

  if (statistics === null) {
    return range === 'all' ? (
      <EmptyState icon="analytics-outline" title={t(`readings.history.empty.${kind}`)} />
    ) : (
      <EmptyState
        icon="analytics-outline"
        title={t('trends.empty')}
        message={t('trends.emptyHint')}
      />
    );
  }
  return (
    <>
      <ChartReadout
        statistics={statistics}
        range={range}
        isOwner={isOwner}
        selectedItem={selectedItem}
        onClear={() => setTouchedItem(undefined)}
      />
      <TrendChart
        kind={kind}
        trend={trend}
        summary={formatChartSummary(kind, range, statistics, units)}
        selectedItem={selectedItem}
        onSelect={setTouchedItem}
      />
      <ChartLegend kind={kind} trend={trend} />
    </>
  );
}
