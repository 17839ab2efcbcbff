import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/format/numbers';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SummaryRow } from '../common/SummaryRow';
import { Text } from '../common/Text';

const STEPS = ['export', 'choose', 'check'] as const;
const APP_NAMES = ['iHealth', 'OMRON connect', 'Withings', 'mySugr', 'Contour', 'Wellnear'];

export function ImportIntro() {
  const { t } = useTranslation();

  return (
    <Card>
      <SummaryRow
        leading={<IconTile icon="file-tray-full" size={48} />}
        title={t('imports.intro.title')}
        subtitle={t('imports.intro.message')}
        isHeading
      />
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
