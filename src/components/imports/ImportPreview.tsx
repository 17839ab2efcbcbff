import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/account/session';
import type { ImportResult } from '../../services/schema.generated';
import { formatNumber } from '../../utils/format/numbers';
import { formatReadingCount } from '../../utils/format/readings';
import { Button } from '../common/Button';
import { IconText } from '../common/IconText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { ImportTotals } from './ImportTotals';
import { PreviewReadingRow } from './PreviewReadingRow';

interface ImportPreviewProps {
  fileName: string;
  preview: ImportResult;
  /** Undefined if the file raised no question. */
  onResetAnswers?: () => void;
}

export function ImportPreview({ fileName, preview, onResetAnswers }: ImportPreviewProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { created_count, first_readings, skipped_count, skipped_rows, units } = preview;
  const unlistedRowCount = skipped_count - skipped_rows.length;

  return (
    <>
      <View>
        <Text role="heading" variant="headline">
          {created_count > 0
            ? t('imports.preview.title', { readings: formatReadingCount(created_count) })
            : t('imports.preview.nothingNew')}
        </Text>
        <IconText icon="document-text-outline">{fileName}</IconText>
      </View>
      <ImportTotals result={preview} />
      {onResetAnswers && (
        <Button
          label={t('imports.preview.changeAnswers')}
          variant="link"
          isCompact
          onPress={onResetAnswers}
        />
      )}
      {first_readings.length > 0 && (
        <ListGroup title={t('imports.preview.firstReadings')}>
          {first_readings.map((reading, index) => (
            <PreviewReadingRow key={index} reading={reading} units={units ?? user.units} />
          ))}
        </ListGroup>
      )}
      {skipped_count > 0 && (
        <ListGroup title={t('imports.preview.skippedRows')}>
          {skipped_rows.map(({ line, reason }) => (
            <ListRow key={line} title={t('imports.preview.row', { line })} subtitle={reason} />
          ))}
          {unlistedRowCount > 0 && (
            <ListRow
              title={t('imports.preview.moreRows', { countText: formatNumber(unlistedRowCount) })}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
