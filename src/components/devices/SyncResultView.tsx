import { useTranslation } from 'react-i18next';
import type { SyncResult } from '../../bluetooth/types';
import { useCurrentUser } from '../../hooks/account/session';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useReadings } from '../../hooks/readings/queries';
import { formatClockError, formatOtherCounts } from '../../utils/format/devices';
import { formatNumber } from '../../utils/format/numbers';
import { Banner } from '../common/Banner';
import { ReadingRow } from '../readings/ReadingRow';
import { BluetoothErrorBanner } from './BluetoothErrorBanner';
import { SkippedRecords } from './SkippedRecords';

export function SyncResultView({ result }: { result: SyncResult }) {
  const { t } = useTranslation();
  const patientId = useCurrentUser().id;
  const { summary, errorCode } = result;
  const { addedCount: count, skippedCount, wrongClock, futureRecords } = summary;
  const newestId = result.readings.at(-1)?.id;
  // Read from the list, so that the row disappears when the user deletes the reading.
  const newestReading = useReadings(patientId).readings.find(({ id }) => id === newestId);
  const addedText = t('devices.result.added', { count, countText: formatNumber(count) });
  useAnnouncement(errorCode === null ? addedText : t(`devices.errors.${errorCode}.title`));

  return (
    <>
      {errorCode !== null && <BluetoothErrorBanner code={errorCode} />}
      {(errorCode === null || count > 0) && (
        <Banner
          tone={count > 0 ? 'success' : 'info'}
          icon={count > 0 ? 'checkmark-circle' : 'information-circle'}
          title={addedText}
          message={formatOtherCounts(summary)}
        />
      )}
      {newestReading && <ReadingRow patientId={patientId} reading={newestReading} hasDate />}
      {(wrongClock !== null || futureRecords.length > 0) && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={formatClockError(wrongClock?.offsetMinutes ?? null)}
          message={t('devices.clock.hint')}
        />
      )}
      {skippedCount > 0 && <SkippedRecords summary={summary} />}
    </>
  );
}
