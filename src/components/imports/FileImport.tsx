import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileImport, type ImportAnswers, type ImportFile } from '../../hooks/imports/fileImport';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatReadingCount } from '../../utils/format/readings';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportStep } from './ImportStep';
import { ImportSuccess } from './ImportSuccess';
import { PreviewFailure } from './PreviewFailure';

interface FileImportProps {
  file: ImportFile;
  onPickFile: () => void;
  onClose: () => void;
}

/** The steps for one file: questions, preview, progress and result. Keys reset the scroll offset. */
export function FileImport({ file, onPickFile, onClose }: FileImportProps) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const { previewQuery, importMutation, uploadedFraction } = useFileImport(file, answers);
  const result = importMutation.data ?? previewQuery.data;
  const progressProps = { fileName: file.name, uploadedFraction };
  const cancelButton = <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />;

  if (result === undefined) {
    return (
      <ImportStep key={previewQuery.status} footer={cancelButton}>
        {previewQuery.error ? (
          <PreviewFailure
            error={previewQuery.error}
            onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
            onPickFile={onPickFile}
            onRetry={previewQuery.refetch}
          />
        ) : (
          <ImportProgress title={t('imports.progress.checking')} {...progressProps} />
        )}
      </ImportStep>
    );
  }
  if (result.id !== null) {
    return (
      <ImportSuccess
        importId={result.id}
        result={result}
        onPickFile={onPickFile}
        onUndone={onClose}
      />
    );
  }

  const readings = formatReadingCount(result.created_count);
  if (importMutation.isPending) {
    return (
      <ImportStep>
        <ImportProgress title={t('imports.progress.importing', { readings })} {...progressProps} />
      </ImportStep>
    );
  }

  const footer = (
    <ButtonRow>
      {cancelButton}
      {result.created_count > 0 ? (
        <Button
          label={t('imports.preview.confirm', { readings })}
          onPress={importMutation.mutate}
        />
      ) : (
        <Button label={t('imports.chooseAnotherFile')} onPress={onPickFile} />
      )}
    </ButtonRow>
  );
  return (
    <ImportStep key={importMutation.submittedAt} footer={footer}>
      {importMutation.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('imports.failure.title')}
          message={t('imports.failure.message', { reason: getErrorMessage(importMutation.error) })}
        />
      )}
      <ImportPreview
        fileName={file.name}
        preview={result}
        onResetAnswers={Object.keys(answers).length > 0 ? () => setAnswers({}) : undefined}
      />
    </ImportStep>
  );
}
