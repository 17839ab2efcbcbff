import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { Card } from './Card';
import { Row } from './Row';

const CARD_COUNT = 3;

/** Placeholder cards for content that is loading. */
export function Skeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (CARD_COUNT + 1) }}>
          <Row gap="md">
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '60%' }]} />
              <View style={[styles.line, { width: '90%' }]} />
              <View style={[styles.line, { width: '40%' }]} />
            </View>
          </Row>
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  tile: { width: 64, height: 64, borderRadius: radius.sheet, backgroundColor: colors.muted },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.muted },
  bar: { height: 40, borderRadius: radius.control, backgroundColor: colors.page },
});
