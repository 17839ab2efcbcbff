import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { downloadExport } from '../../services/readings';
import { uploadQueue } from '../../store/uploadQueue/thunks';
import { formatNumber } from '../../utils/format/numbers';
import { getLocalDate } from '../../utils/localTime';
import { showErrorToast, showToast } from '../../utils/toast';
import { useAppDispatch } from '../common/store';
import { useFileDownload } from '../common/useFileDownload';

/** Uploads the queue and shares the whole history as CSV. The mutation's data is the row count. */
export function useReadingExport() {
  const { t } = useTranslation();
  const downloadToFile = useFileDownload();
  const dispatch = useAppDispatch();

  return useMutation({
    mutationFn: async () => {
      await dispatch(uploadQueue());
      const fileName = `wellnear-readings-${getLocalDate(Date.now())}.csv`;
      const { file, result: count } = await downloadToFile(fileName, 'text/csv', downloadExport);
      showToast({
        tone: 'success',
        title: t('account.export.ready', { count, countText: formatNumber(count) }),
      });
      await file.openShareSheet();
      return count;
    },
    onError: showErrorToast,
  });
}
