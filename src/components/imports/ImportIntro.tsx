import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/numberFormat';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const STEPS = ['export', 'choose', 'check'] as const;
const APP_NAMES = ['iHealth', 'OMRON connect', 'Withings', 'mySugr', 'Contour', 'Wellnear'];

export function ImportIntro() {
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="file-tray-full" size={48} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {t('imports.intro.title')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('imports.intro.message')}
          </Text>
        </View>
      </Row>
      {STEPS.map((step, index) => (
        <Row key={step} accessible gap="md" style={styles.step}>
          <Text variant="badge" color="link" isCentered style={styles.stepNumber}>
            {formatNumber(index + 1)}
          </Text>
          <Text>{t(`imports.intro.steps.${step}`)}</Text>
        </Row>
      ))}
      <Divider />
      <Text variant="label" color="secondaryText">
        {t('imports.intro.apps')}
      </Text>
      <Row canWrap>
        {APP_NAMES.map((name) => (
          <Badge key={name} label={name} tone="neutral" />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  step: { alignItems: 'flex-start' },
  stepNumber: {
    flexShrink: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
    fontVariant: ['tabular-nums'],
  },
});
