import { useTranslation } from 'react-i18next';
import type { ImportAnswers } from '../../hooks/imports/fileImport';
import { getFailureCode } from '../../services/ApiError';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const QUESTIONS = {
  import_date_order_required: {
    field: 'date_order',
    icon: 'calendar-outline',
    values: ['day_first', 'month_first'],
  },
  import_units_required: { field: 'units', icon: 'water-outline', values: ['mgdl', 'mmol'] },
} as const;

interface PreviewFailureProps {
  error: unknown;
  onAnswer: (answer: ImportAnswers) => void;
  onPickFile: () => void;
  onRetry: () => void;
}

/** Offers what resolves `error`: an answer to a question, another file or a retry. */
export function PreviewFailure({ error, onAnswer, onPickFile, onRetry }: PreviewFailureProps) {
  const { t } = useTranslation();
  const code = getFailureCode(error);
  const message = getErrorMessage(error);

  if (code === 'import_date_order_required' || code === 'import_units_required') {
    const { field, icon, values } = QUESTIONS[code];
    return (
      <EmptyState icon={icon} title={t(`imports.questions.${field}`)} message={message}>
        <ListGroup>
          {values.map((value) => (
            <ListRow
              key={value}
              title={t(`imports.answers.${value}.title`)}
              subtitle={t(`imports.answers.${value}.example`)}
              onPress={() => onAnswer({ [field]: value })}
            />
          ))}
        </ListGroup>
      </EmptyState>
    );
  }
  if (code === 'invalid_import_file' || code === 'payload_too_large') {
    return (
      <EmptyState
        icon="document-outline"
        tone="warning"
        title={t('imports.invalidFile')}
        message={message}
      >
        <Button label={t('imports.chooseAnotherFile')} onPress={onPickFile} />
      </EmptyState>
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
