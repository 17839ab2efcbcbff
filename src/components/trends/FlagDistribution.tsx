import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { flagValues, type ReadingStatistics } from '../../services/schema.generated';
import { formatNumber } from '../../utils/format/numbers';
import { formatReadingCount } from '../../utils/format/readings';
import { formatNormalShare } from '../../utils/format/trends';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FLAG_APPEARANCE } from '../readings/readingAppearance';
import { LegendItem } from './LegendItem';

/** The share of normal readings, above a bar that is divided by flag. */
export function FlagDistribution({ statistics }: { statistics: ReadingStatistics }) {
  const { t } = useTranslation();
  const segments = flagValues
    .map((flag) => ({
      flag,
      count: statistics.flag_counts[flag],
      color: FLAG_APPEARANCE[flag].chartColor,
    }))
    .filter(({ count }) => count > 0);

  return (
    <View accessible style={styles.container}>
      <Row isSpread canWrap>
        <Text variant="heading">
          {t('trends.normalShare', { share: formatNormalShare(statistics) })}
        </Text>
        <Text color="secondaryText">{formatReadingCount(statistics.reading_count)}</Text>
      </Row>
      <View style={styles.bar}>
        {segments.map(({ flag, count, color }) => (
          <View key={flag} style={[styles.segment, { flexGrow: count, backgroundColor: color }]} />
        ))}
      </View>
      <Row canWrap style={styles.legend}>
        {segments.map(({ flag, count, color }) => (
          <LegendItem
            key={flag}
            color={color}
            label={t('trends.flagCount', {
              flag: t(`readings.flags.${flag}`),
              countText: formatNumber(count),
            })}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.lg },
  bar: { flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { minWidth: 4, height: 12 },
  legend: { gap: spacing.xs, columnGap: spacing.md },
});
