import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/session';
import type { ReadingKind, ReadingStatistics } from '../../services/schema.generated';
import { formatNumber } from '../../utils/format/numbers';
import { formatQuantity, formatUnit } from '../../utils/format/readings';
import { ListGroup } from '../common/ListGroup';
import { ValueRow } from '../common/ValueRow';
import { ReadingValue, ValueWithUnit } from '../readings/ReadingValue';
import { SERIES_BY_KIND } from './chartData';
import { FlagDistribution } from './FlagDistribution';

interface TrendStatisticsProps {
  kind: ReadingKind;
  statistics: ReadingStatistics;
}

export function TrendStatistics({ kind, statistics }: TrendStatisticsProps) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const { min, mean, max, groups } = statistics;

  return (
    <ListGroup>
      <FlagDistribution statistics={statistics} />
      {groups.map((group) => (
        <ValueRow
          key={group.name}
          label={
            group.name === 'random'
              ? t('trends.randomAverage')
              : t('trends.groupAverage', { group: t(`readings.contexts.${group.name}`) })
          }
        >
          <ReadingValue values={group.mean} variant="item" />
        </ValueRow>
      ))}
      {mean.pulse !== null && (
        <ValueRow label={t('trends.groupAverage', { group: t('readings.fields.pulse') })}>
          <ValueWithUnit
            value={formatNumber(mean.pulse)}
            unit={t('readings.units.bpm')}
            variant="item"
          />
        </ValueRow>
      )}
      {SERIES_BY_KIND[kind].map(({ name }) => (
        <ValueRow
          key={name}
          label={t('trends.seriesRange', { series: t(`readings.fields.${name}`) })}
        >
          <ValueWithUnit
            value={[min, max]
              .map((values) => formatQuantity(values[name] ?? 0, kind, units))
              .join('–')}
            unit={formatUnit(kind, units)}
            variant="item"
          />
        </ValueRow>
      ))}
    </ListGroup>
  );
}
