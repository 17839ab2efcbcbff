import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/common/useNow';
import type { Reading } from '../../services/schema.generated';
import { formatAge } from '../../utils/format/readings';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { FlagBadge } from './FlagBadge';
import { FLAG_APPEARANCE, KIND_ICONS } from './readingAppearance';
import { ReadingValue } from './ReadingValue';

export function ReadingSummary({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Card style={styles.summary}>
      <IconTile
        icon={KIND_ICONS[reading.kind]}
        tone={FLAG_APPEARANCE[reading.flag].tone}
        size={52}
      />
      <Text
        color="secondaryText"
        isCentered
      >{`${t(`readings.kinds.${reading.kind}`)} · ${formatAge(reading.measured_at, now)}`}</Text>
      <ReadingValue values={reading} />
      <FlagBadge flag={reading.flag} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
