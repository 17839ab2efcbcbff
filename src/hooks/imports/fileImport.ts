import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { getFailureCode } from '../../services/ApiError';
import {
  deleteImport,
  fetchImports,
  MAX_IMPORT_BYTES,
  uploadImportFile,
  type ImportAnswers,
  type ImportFile,
  type UploadOptions,
} from '../../services/imports';
import { readingKeys } from '../../store/readingCache';
import { uploadQueue } from '../../store/uploadQueue/thunks';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatReadingCount } from '../../utils/format/readings';
import { playSuccessHaptic } from '../../utils/haptics';
import { showErrorToast, showToast, type ToastContent } from '../../utils/toast';
import { useCurrentUser } from '../account/session';
import { FIRST_CURSOR, selectItems } from '../common/pagination';
import { useAppDispatch } from '../common/store';

export type { ImportAnswers, ImportFile };

const IMPORTS_KEY = ['imports'];

export function useImports() {
  return useInfiniteQuery({
    queryKey: IMPORTS_KEY,
    queryFn: ({ pageParam, signal }) => fetchImports(pageParam, signal),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
  });
}

export function usePickCsvFile() {
  const { csvPicker } = useAdapters();
  return useMutation({ mutationFn: () => csvPicker.pickFile(MAX_IMPORT_BYTES), gcTime: 0 });
}

function useInvalidateImportedData() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: IMPORTS_KEY }),
      queryClient.invalidateQueries({ queryKey: readingKeys.forPatient(userId) }),
    ]);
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

/** A 404 means that an earlier request has already deleted the import. */
function ignoreNotFound(error: unknown): void {
  if (getFailureCode(error) !== 'not_found') {
    throw error;
  }
}

/** `requestUndo` asks for confirmation before it deletes the import's readings. */
export function useUndoImport(importId: string, readingCount: number, onUndone?: () => void) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const invalidateImportedData = useInvalidateImportedData();
  const readings = formatReadingCount(readingCount);
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteImport(importId).catch(ignoreNotFound),
    onSuccess: async () => {
      await invalidateImportedData();
      showToast({ tone: 'success', title: t('imports.undo.done', { readings }) });
    },
    onError: showErrorToast,
  });

  async function requestUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('imports.undo.title'),
      message: t('imports.undo.message', { readings }),
      confirmLabel: t('imports.undo.confirm', { readings }),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(undefined, { onSuccess: onUndone });
    }
  }

  return { requestUndo, isPending };
}
