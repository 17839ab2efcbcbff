import { useTranslation } from 'react-i18next';
import { useUndoImport } from '../../hooks/imports/history';
import type { Import } from '../../services/schema.generated';
import { formatDateTime } from '../../utils/format/dates';
import { formatImportDates } from '../../utils/format/imports';
import { formatReadingCount } from '../../utils/format/readings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { IconTile } from '../common/IconTile';
import { SummaryRow } from '../common/SummaryRow';

export function EarlierImportCard({ item }: { item: Import }) {
  const { t } = useTranslation();
  const { requestUndo, isPending } = useUndoImport(item.id, item.created_count);
  const name = item.file_name ?? t('imports.history.unnamedFile');

  return (
    <Card>
      <SummaryRow
        leading={<IconTile icon="document-text" />}
        title={name}
        subtitle={t('imports.history.time', { time: formatDateTime(item.created_at) })}
      />
      <IconText icon="pulse">
        {`${formatReadingCount(item.created_count)} · ${formatImportDates(item)}`}
      </IconText>
      <Button
        label={t('imports.undo.action')}
        accessibilityLabel={t('imports.undo.label', { name })}
        icon="arrow-undo-outline"
        variant="outlined"
        isCompact
        isLoading={isPending}
        onPress={requestUndo}
      />
    </Card>
  );
}
