import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useReportSharing } from '../../hooks/readings/report';
import { getFailureCode } from '../../services/ApiError';
import { type TrendRange } from '../../services/schema.generated';
import { getErrorMessage } from '../../utils/errorMessage';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconText } from '../common/IconText';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { listRangeOptions } from '../trends/rangeOptions';

interface ReportSheetProps {
  patientId: string;
  onClose: () => void;
}

/** Stays open beneath the share sheet, which iOS cannot present from a Modal that is closing. */
export function ReportSheet({ patientId, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState<TrendRange>('30d');
  const { mutate: shareReport, reset, isPending, isSuccess, error } = useReportSharing(patientId);

  useAnnouncement(error ? t('report.failed') : undefined);

  function handleRangeChange(value: TrendRange) {
    if (!isPending) {
      setRange(value);
      reset();
    }
  }

  function getFailureMessage(): string {
    const code = getFailureCode(error);
    return code === 'forbidden' || code === 'rate_limited'
      ? t(`report.errors.${code}`)
      : getErrorMessage(error);
  }

  const footer = (
    <>
      {isSuccess && <Banner tone="success" icon="checkmark-circle" title={t('report.created')} />}
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('report.failed')}
          message={getFailureMessage()}
        />
      )}
      <Button
        label={t(isPending ? 'report.creating' : 'report.create')}
        icon="share-outline"
        isLoading={isPending}
        onPress={() => shareReport(range)}
      />
    </>
  );

  return (
    <Sheet title={t('report.title')} onClose={onClose} footer={footer}>
      <Row gap="md">
        <IconTile icon="document-text" size={48} />
        <Text color="secondaryText">{t('report.description')}</Text>
      </Row>
      <Text variant="label">{t('report.range')}</Text>
      <SegmentedControl options={listRangeOptions()} value={range} onChange={handleRangeChange} />
      <IconText icon="information-circle-outline">
        {t(range === 'all' ? 'report.withoutTable' : 'report.withTable')}
      </IconText>
    </Sheet>
  );
}
