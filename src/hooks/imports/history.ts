import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { getFailureCode } from '../../services/ApiError';
import { deleteImport, fetchImports } from '../../services/imports';
import { readingKeys } from '../../store/readingCache';
import { formatReadingCount } from '../../utils/format/readings';
import { showErrorToast, showToast } from '../../utils/toast';
import { useCurrentUser } from '../account/session';
import { FIRST_CURSOR, selectItems } from '../common/pagination';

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

export function useInvalidateImportedData() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: IMPORTS_KEY }),
      queryClient.invalidateQueries({ queryKey: readingKeys.forPatient(userId) }),
    ]);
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
