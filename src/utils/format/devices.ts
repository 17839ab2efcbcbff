import { formatDistanceStrict, minutesToMilliseconds } from 'date-fns';
import { t } from 'i18next';
import type { PairedDevice, SyncSummary } from '../../bluetooth/types';
import type { GlucoseUnits } from '../readingRules';
import { formatDateTime } from './dates';
import { formatNumber } from './numbers';
import { formatValueWithUnit } from './readings';

/** Records with any other skip reason are listed individually. */
const COUNTED_SKIP_REASONS = [
  'out_of_range',
  'control_solution',
  'other_analyte',
  'failed_measurement',
  'other_user',
  'missing_time',
  'unreadable',
] as const;

/** Returns "Glucometer" or "Blood pressure monitor · User 2". */
export function formatDeviceKind({ kind, user_number: number }: PairedDevice): string {
  const kindText = t(`devices.kinds.${kind}`);
  return number === null ? kindText : `${kindText} · ${t('devices.userNumber.option', { number })}`;
}

/** Returns "1 already imported · 2 skipped", or undefined if both counts are 0. */
export function formatOtherCounts(summary: SyncSummary): string | undefined {
  const parts = (['alreadyImported', 'skipped'] as const).flatMap((name) => {
    const count = summary[`${name}Count`];
    return count > 0 ? t(`devices.result.${name}`, { countText: formatNumber(count) }) : [];
  });
  return parts.join(' · ') || undefined;
}

/** Returns a line for each HI, LO and future record, and one for each other skip reason. */
export function formatSkippedRecords(summary: SyncSummary, units: GlucoseUnits): string[] {
  const offScaleLines = summary.offScaleRecords.map(({ result, measuredAt }) =>
    [t(`devices.result.${result}`), measuredAt && formatDateTime(measuredAt)]
      .filter(Boolean)
      .join(' · '),
  );
  const futureLines = summary.futureRecords.map(({ result, measuredAt }) =>
    t('devices.result.futureRecord', {
      value:
        typeof result === 'string'
          ? t(`devices.result.${result}`)
          : formatValueWithUnit(result, units),
      time: formatDateTime(measuredAt),
    }),
  );
  const countLines = COUNTED_SKIP_REASONS.flatMap((reason) => {
    const count = summary.skipCounts[reason];
    return count
      ? t(`devices.skipReasons.${reason}`, { count, countText: formatNumber(count) })
      : [];
  });
  return [...offScaleLines, ...futureLines, ...countLines];
}

export function formatClockError(offsetMinutes: number | null): string {
  if (offsetMinutes === null) {
    return t('devices.clock.wrong');
  }
  // Some clocks have no seconds, so an offset of one hour can measure 59 minutes.
  const roundedMinutes = Math.round(offsetMinutes / 5) * 5;
  const duration = formatDistanceStrict(0, minutesToMilliseconds(roundedMinutes));
  return t(offsetMinutes > 0 ? 'devices.clock.fast' : 'devices.clock.slow', { duration });
}
