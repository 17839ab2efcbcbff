import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ReportSheet } from './ReportSheet';

/** Replaces ReportButton on the Health tab, whose header has no room for it. */
export function ReportRow({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={t('report.title')}
          subtitle={t('readings.reportHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <ReportSheet patientId={patientId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
