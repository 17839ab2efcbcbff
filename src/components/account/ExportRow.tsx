import { useTranslation } from 'react-i18next';
import { useReadingExport } from '../../hooks/readings/export';
import { useUploadStatus } from '../../hooks/readings/uploadQueue';
import { formatNumber } from '../../utils/format/numbers';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/Spinner';

export function ExportRow() {
  const { t } = useTranslation();
  const { mutate: startExport, isPending, data: rowCount } = useReadingExport();
  const rejectedCount = useUploadStatus().rejectedEntries.length;

  function getSubtitle(): string {
    if (isPending) {
      return t('account.export.preparing');
    }
    if (rejectedCount > 0) {
      return t('account.export.incomplete', { count: rejectedCount });
    }
    return rowCount === undefined
      ? t('account.export.hint')
      : t('account.export.last', { count: rowCount, countText: formatNumber(rowCount) });
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('account.export.title')}
      subtitle={getSubtitle()}
      trailing={isPending ? <Spinner /> : undefined}
      onPress={isPending ? undefined : startExport}
    />
  );
}
