import { useTranslation } from 'react-i18next';
import type { ImportResult } from '../../services/schema.generated';
import { formatImportDates } from '../../utils/format/imports';
import { formatNumber } from '../../utils/format/numbers';
import { formatReadingCount, formatUnit } from '../../utils/format/readings';
import { ListGroup } from '../common/ListGroup';
import { ValueRow } from '../common/ValueRow';

export function ImportTotals({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { created_count, glucose_count, bp_count, duplicate_count, skipped_count, units } = result;

  return (
    <ListGroup>
      {glucose_count > 0 && units !== null && (
        <ValueRow label={t('readings.kinds.glucose')}>
          {t('imports.preview.glucose', {
            readings: formatReadingCount(glucose_count),
            unit: formatUnit('glucose', units),
          })}
        </ValueRow>
      )}
      {bp_count > 0 && (
        <ValueRow label={t('readings.kinds.bp')}>{formatReadingCount(bp_count)}</ValueRow>
      )}
      {created_count > 0 && (
        <ValueRow label={t('imports.preview.dates')}>{formatImportDates(result)}</ValueRow>
      )}
      {duplicate_count > 0 && (
        <ValueRow label={t('imports.preview.duplicates')}>
          {formatReadingCount(duplicate_count)}
        </ValueRow>
      )}
      {skipped_count > 0 && (
        <ValueRow label={t('imports.preview.skipped')}>
          {t('imports.rowCount', { count: skipped_count, countText: formatNumber(skipped_count) })}
        </ValueRow>
      )}
    </ListGroup>
  );
}
