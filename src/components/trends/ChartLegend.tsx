import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { Flag, ReadingKind, Trend } from '../../services/schema.generated';
import { Row } from '../common/Row';
import { FLAG_APPEARANCE } from '../readings/readingAppearance';
import { SERIES_BY_KIND } from './chartData';
import { LegendItem } from './LegendItem';

export function ChartLegend({ kind, trend }: { kind: ReadingKind; trend: Trend }) {
  const { t } = useTranslation();
  const hasBuckets = trend.buckets.length > 0;
  const markedFlags: Flag[] = hasBuckets ? ['low', 'very_high'] : ['low', 'high', 'very_high'];

  return (
    <Row aria-hidden canWrap style={styles.legend}>
      {kind === 'bp' &&
        SERIES_BY_KIND.bp.map(({ name, color }) => (
          <LegendItem key={name} label={t(`readings.fields.${name}`)} color={color} shape="line" />
        ))}
      <LegendItem label={t(`trends.normalBand.${kind}`)} color={colors.chartNormal} shape="band" />
      {hasBuckets && <LegendItem label={t('trends.range')} color={colors.accent} shape="bar" />}
      {markedFlags
        .filter((flag) => trend.statistics?.flag_counts[flag])
        .map((flag) => (
          <LegendItem
            key={flag}
            label={t(`readings.flags.${flag}`)}
            color={FLAG_APPEARANCE[flag].chartColor}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', gap: spacing.xs, columnGap: spacing.md },
});
