import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCurrentUser } from '../../hooks/account/session';
import { DEFAULT_TREND_RANGE, useTrend } from '../../hooks/readings/queries';
import { useUploadStatus } from '../../hooks/readings/uploadQueue';
import { type ReadingKind, type TrendRange } from '../../services/schema.generated';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { IconText } from '../common/IconText';
import { QueryContent } from '../common/QueryContent';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Spinner } from '../common/Spinner';
import { listKindOptions } from '../readings/kindOptions';
import { listRangeOptions } from './rangeOptions';
import { TrendPanel } from './TrendPanel';
import { TrendStatistics } from './TrendStatistics';

interface TrendSectionProps {
  patientId: string;
  kinds: readonly ReadingKind[];
  /** Applies until the user chooses a kind. */
  defaultKind: ReadingKind;
}

export function TrendSection({ patientId, kinds, defaultKind }: TrendSectionProps) {
  const { t } = useTranslation();
  const isOwner = useIsCurrentUser(patientId);
  const { waitingCount } = useUploadStatus();
  const [chosenKind, setChosenKind] = useState<ReadingKind>();
  const [range, setRange] = useState<TrendRange>(DEFAULT_TREND_RANGE);
  const kind = kinds.find((candidate) => candidate === chosenKind) ?? defaultKind;
  const query = useTrend(patientId, kind, range);
  const statistics = query.data?.statistics;
  const isAwaitingUpload = isOwner && waitingCount > 0;

  return (
    <>
      <Card>
        {kinds.length > 1 && (
          <Row canWrap role="radiogroup">
            {listKindOptions(kinds).map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === kind}
                onPress={() => setChosenKind(value)}
              />
            ))}
          </Row>
        )}
        <SegmentedControl options={listRangeOptions()} value={range} onChange={setRange} />
        {isAwaitingUpload && !statistics && !query.isPending ? (
          <EmptyState icon="analytics-outline" title={t('trends.waitingHint')} />
        ) : (
          <QueryContent query={query} placeholder={<Spinner style={styles.placeholder} />}>
            {(trend) => (
              <TrendPanel patientId={patientId} kind={kind} range={range} trend={trend} />
            )}
          </QueryContent>
        )}
        {isAwaitingUpload && statistics && (
          <IconText icon="cloud-upload-outline" color="warning">
            {t('trends.waitingHint')}
          </IconText>
        )}
      </Card>
      {statistics && <TrendStatistics kind={kind} statistics={statistics} />}
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 340 } });
