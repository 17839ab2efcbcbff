import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/common/useNow';
import type { Reading } from '../../services/schema.generated';
import { formatAge, formatReadingDateTime } from '../../utils/format/readings';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { ValueRow } from '../common/ValueRow';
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

export function ReadingFacts({ reading, isOwner }: { reading: Reading; isOwner: boolean }) {
  const { t } = useTranslation();
  const { pulse, meal_context, device_name, note } = reading;
  const source = reading.import_id === null ? reading.source : 'import';

  return (
    <ListGroup>
      <ValueRow label={t('readings.fields.measured_at')}>
        {formatReadingDateTime(reading, isOwner)}
      </ValueRow>
      {pulse !== null && (
        <ValueRow
          label={t('readings.fields.pulse')}
        >{`${pulse} ${t('readings.units.bpm')}`}</ValueRow>
      )}
      {meal_context !== null && (
        <ValueRow label={t('readings.fields.meal_context')}>
          {t(`readings.contexts.${meal_context}`)}
        </ValueRow>
      )}
      <ValueRow label={t('readings.fields.source')}>{t(`readings.sources.${source}`)}</ValueRow>
      {device_name !== null && (
        <ValueRow label={t('readings.fields.device')}>{device_name}</ValueRow>
      )}
      {note !== null && (
        <ValueRow label={t('readings.fields.note')}>
          <Text selectable style={styles.note}>
            {note}
          </Text>
        </ValueRow>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  note: { width: '100%' },
});
