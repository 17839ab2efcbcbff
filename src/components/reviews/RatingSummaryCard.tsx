import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import type { Doctor } from '../../services/schema.generated';
import { formatNumber } from '../../utils/format/numbers';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { SectionHeading } from '../common/SectionHeading';
import { Text } from '../common/Text';
import { Stars } from './Stars';

function Histogram({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation();
  const bars = doctor.rating_histogram
    .map((count, index) => ({ stars: index + 1, count }))
    .reverse();
  const description = bars.map((bar) => t('doctor.histogramBar', bar)).join(', ');

  // Three columns instead of five rows, so that all bars share one length at any text size.
  return (
    <Row accessible role="img" aria-label={description} style={styles.histogram}>
      <Text variant="caption" color="secondaryText" isCentered style={styles.numbers}>
        {bars.map((bar) => bar.stars).join('\n')}
      </Text>
      <View style={styles.tracks}>
        {bars.map(({ stars, count }) => (
          <View key={stars} style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / doctor.rating_count}%` }]} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondaryText" style={[styles.numbers, styles.counts]}>
        {bars.map((bar) => formatNumber(bar.count)).join('\n')}
      </Text>
    </Row>
  );
}

export function RatingSummaryCard({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeading title={t('doctor.reviews')} />
      {doctor.rating_avg === null ? (
        <Text color="secondaryText">{t('doctor.noReviews')}</Text>
      ) : (
        <Row gap="xl" canWrap>
          <View style={styles.summary}>
            <Text variant="value" style={styles.average}>
              {formatNumber(doctor.rating_avg, 1)}
            </Text>
            <Stars value={doctor.rating_avg} />
            <Text variant="caption" color="secondaryText">
              {t('doctor.reviewCount', { count: doctor.rating_count })}
            </Text>
          </View>
          <Histogram doctor={doctor} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2 },
  average: { fontSize: 42, lineHeight: 48 },
  histogram: { flexGrow: 1, flexBasis: 140 },
  numbers: { flexShrink: 0 },
  counts: { textAlign: 'right' },
  tracks: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-around' },
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.star },
});
