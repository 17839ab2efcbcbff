import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext';
import {
  MAX_IMPORT_BYTES,
  uploadImportFile,
  type ImportAnswers,
  type ImportFile,
  type UploadOptions,
} from '../../services/imports';
import { uploadQueue } from '../../store/uploadQueue/thunks';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatReadingCount } from '../../utils/format/readings';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast, type ToastContent } from '../../utils/toast';
import { useAppDispatch } from '../common/store';
import { useInvalidateImportedData } from './history';

export type { ImportAnswers, ImportFile };

export function usePickCsvFile() {
  const { csvPicker } = useAdapters();
  return useMutation({ mutationFn: () => csvPicker.pickFile(MAX_IMPORT_BYTES), gcTime: 0 });
}

/** Previews and imports `file`, which must not change while the caller is mounted. */
export function useFileImport(file: ImportFile, answers: ImportAnswers) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const invalidateImportedData = useInvalidateImportedData();
  const fileId = useId();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  async function uploadFile(options: UploadOptions) {
    // The server can detect a duplicate of a queued reading only after its upload.
    await dispatch(uploadQueue());
    return uploadImportFile(file, answers, setUploadedFraction, options).finally(() =>
      setUploadedFraction(0),
    );
  }

  function showToastIfUnfocused(content: ToastContent) {
    if (!navigation.isFocused()) {
      showToast(content);
    }
  }

  // Both cache entries reference the file's bytes, which `gcTime: 0` frees on unmount.
  const previewQuery = useQuery({
    queryKey: ['import-preview', fileId, answers],
    queryFn: ({ signal }) => uploadFile({ isDryRun: true, signal }),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
  const importMutation = useMutation({
    mutationFn: () => uploadFile({ isDryRun: false }),
    onSuccess: ({ created_count }) => {
      playSuccessHaptic();
      const readings = formatReadingCount(created_count);
      showToastIfUnfocused({ tone: 'success', title: t('imports.result.title', { readings }) });
    },
    onError: (error) => {
      const message = getErrorMessage(error);
      showToastIfUnfocused({ tone: 'danger', title: t('imports.failure.title'), message });
    },
    // The server may have committed an import whose response was lost.
    onSettled: () => void invalidateImportedData(),
    gcTime: 0,
  });

  return { previewQuery, importMutation, uploadedFraction };
}
