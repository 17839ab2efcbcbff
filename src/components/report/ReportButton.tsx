import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { ReportSheet } from './ReportSheet';

/** A header button that shares the PDF report of a patient's readings. */
export function ReportButton({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('report.title')}
        onPress={() => setIsOpen(true)}
        isInHeader
      />
      {isOpen && <ReportSheet patientId={patientId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
