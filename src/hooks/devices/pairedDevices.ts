import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PairedDevice } from '../../bluetooth/types';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { loadDeviceCache, refreshDeviceCache } from '../../store/devices/cache';
import { selectPairedDevices } from '../../store/devices/selectors';
import { showToast } from '../../utils/toast';
import { useCurrentUser } from '../account/session';
import { useAppDispatch, useAppSelector } from '../common/store';
import { useEnqueueOperation } from '../readings/uploadQueue';

const BACKGROUND_STALE_TIME_MS = 60 * 60_000;

/** Loads the user's devices into the store, first from the phone and then from the server. */
export function useDeviceRefresh(staleTime = BACKGROUND_STALE_TIME_MS) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  return useQuery({
    queryKey: ['devices', user.id],
    queryFn: async () => {
      await dispatch(loadDeviceCache(user.id));
      await dispatch(refreshDeviceCache());
      return null;
    },
    enabled: user.role === 'patient',
    staleTime,
  });
}

/** `devices` is undefined while loading. */
export function usePairedDevices() {
  const query = useDeviceRefresh(0);
  const devices = useAppSelector(selectPairedDevices);
  // On a new phone, the cache is empty until the first response.
  const isAwaitingServer = devices?.length === 0 && !query.isFetched;
  return { query, devices: isAwaitingServer ? undefined : devices };
}

/** Returns a function that asks for confirmation and then unpairs the device. */
export function useUnpairDevice() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const enqueueOperation = useEnqueueOperation();

  return async (device: PairedDevice): Promise<void> => {
    const { model } = device;
    const isConfirmed = await requestConfirmation({
      title: t('devices.unpair.title', { model }),
      message: t('devices.unpair.message'),
      confirmLabel: t('devices.unpair.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await enqueueOperation({ type: 'unpairDevice', device }))) {
      showToast({ tone: 'success', title: t('devices.unpair.done', { model }) });
    }
  };
}
