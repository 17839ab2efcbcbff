import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import type { Reading } from '../../services/schema.generated';
import { formatReadingDateTime, formatValueWithUnit } from '../../utils/format/readings';
import { showToast } from '../../utils/toast';
import { useCurrentUser } from '../account/session';
import { useEnqueueOperation } from './uploadQueue';

/** Returns a function that asks for confirmation and resolves to whether the reading was deleted. */
export function useDeleteReading() {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const enqueueOperation = useEnqueueOperation();

  return async (reading: Reading): Promise<boolean> => {
    const isConfirmed = await requestConfirmation({
      title: t('readings.deletion.title'),
      message: t('readings.deletion.message', {
        value: formatValueWithUnit(reading, units),
        time: formatReadingDateTime(reading, true),
      }),
      confirmLabel: t('readings.deletion.confirm'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await enqueueOperation({ type: 'deleteReading', reading }));
    if (isDeleted) {
      showToast({ tone: 'success', title: t('readings.deletion.done') });
    }
    return isDeleted;
  };
}
