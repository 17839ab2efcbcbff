import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Reading } from '../../services/schema.generated';
import { formatReadingDateTime } from '../../utils/format/readings';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { ValueRow } from '../common/ValueRow';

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
  note: { width: '100%' },
});
