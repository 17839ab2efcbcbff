import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUndoImport } from '../../hooks/imports/history';
import type { ImportResult } from '../../services/schema.generated';
import { formatReadingCount } from '../../utils/format/readings';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { ImportStep } from './ImportStep';
import { ImportTotals } from './ImportTotals';

interface ImportSuccessProps {
  importId: string;
  result: ImportResult;
  onPickFile: () => void;
  onUndone: () => void;
}

export function ImportSuccess({ importId, result, onPickFile, onUndone }: ImportSuccessProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestUndo, isPending } = useUndoImport(importId, result.created_count, onUndone);
  const readings = formatReadingCount(result.created_count);

  function openHealth() {
    navigation.navigate('Home', { screen: 'HealthTab' }, { pop: true });
  }

  return (
    <ImportStep footer={<Button label={t('imports.result.openHealth')} onPress={openHealth} />}>
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t('imports.result.title', { readings })}
      />
      <ImportTotals result={result} />
      <ButtonRow>
        <Button
          label={t('imports.undo.action')}
          icon="arrow-undo-outline"
          variant="outlined"
          isCompact
          isLoading={isPending}
          onPress={requestUndo}
        />
        <Button
          label={t('imports.chooseAnotherFile')}
          variant="tinted"
          isCompact
          onPress={onPickFile}
        />
      </ButtonRow>
    </ImportStep>
  );
}
