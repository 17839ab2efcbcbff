import { useTranslation } from 'react-i18next';
import type { BluetoothErrorCode } from '../../adapters/bluetooth';
import { Banner } from '../common/Banner';

export function BluetoothErrorBanner({ code }: { code: BluetoothErrorCode }) {
  const { t } = useTranslation();
  const isCancelled = code === 'cancelled';

  return (
    <Banner
      tone={isCancelled ? 'neutral' : 'warning'}
      icon={isCancelled ? 'stop-circle-outline' : 'alert-circle'}
      title={t(`devices.errors.${code}.title`)}
      message={t(`devices.errors.${code}.message`)}
    />
  );
}
