import { useTranslation } from 'react-i18next';
import type { BluetoothState } from '../../adapters/bluetooth';
import { useAdapters } from '../../contexts/AdaptersContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ManualEntryButton } from '../readings/ManualEntryButton';

export function BluetoothUnavailable({ state }: { state: Exclude<BluetoothState, 'on'> }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();

  return (
    <EmptyState
      icon="bluetooth"
      tone={state === 'unsupported' ? 'warning' : 'info'}
      title={t(`devices.bluetooth.${state}.title`)}
      message={t(`devices.bluetooth.${state}.message`)}
    >
      {/* The app's settings page has the permission, but no switch for Bluetooth itself. */}
      {state === 'denied' && (
        <Button
          label={t('common.openSettings')}
          icon="settings-outline"
          onPress={openSystemSettings}
        />
      )}
      <ManualEntryButton />
    </EmptyState>
  );
}
