import { useEffect, useState } from 'react';
import type { BluetoothState } from '../../adapters/bluetooth';
import type { ConnectOptions } from '../../bluetooth/connectToDevice';
import { pairMeter } from '../../bluetooth/pairMeter';
import { scanForMeters } from '../../bluetooth/scanForMeters';
import type { DiscoveredMeter, SyncProgress } from '../../bluetooth/types';
import { useAdapters } from '../../contexts/AdaptersContext';
import { syncDevice } from '../../store/devices/syncDevice';
import { playSuccessHaptic } from '../../utils/haptics';
import { useCurrentUser } from '../account/session';
import { useAppDispatch } from '../common/store';
import { useAbortableMutation } from '../common/useAbortableMutation';

/** Requests the permission and then follows the state, which is undefined during the prompt. */
export function useBluetoothState(): BluetoothState | undefined {
  const { bluetooth } = useAdapters();
  const [state, setState] = useState<BluetoothState>();
  const hasState = state !== undefined;

  useEffect(() => {
    bluetooth.requestPermission().then(setState, () => setState('denied'));
  }, [bluetooth]);
  useEffect(
    () => (hasState ? bluetooth.subscribeToState(setState) : undefined),
    [bluetooth, hasState],
  );

  return state;
}

/** Starts a scan on mount. `meters` grows as they are found. */
export function useMeterScan() {
  const { bluetooth } = useAdapters();
  const [meters, setMeters] = useState<DiscoveredMeter[]>([]);
  const scan = useAbortableMutation((signal) => {
    setMeters([]);
    const onMeter = (meter: DiscoveredMeter) => setMeters((previous) => [...previous, meter]);
    return scanForMeters(bluetooth, { onMeter, signal });
  });

  const { mutate: startScan } = scan;
  useEffect(() => startScan(), [startScan]);

  return { ...scan, meters };
}

export function useMeterPairing() {
  const { bluetooth } = useAdapters();
  const ownerId = useCurrentUser().id;
  return useAbortableMutation((signal, meter: DiscoveredMeter) =>
    pairMeter(bluetooth, { meter, ownerId, signal }),
  );
}

/** `progress` is undefined until the meter is connected. */
export function useDeviceSync() {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const [progress, setProgress] = useState<SyncProgress>();

  const sync = useAbortableMutation(async (signal, options: Omit<ConnectOptions, 'signal'>) => {
    setProgress(undefined);
    const result = await dispatch(
      syncDevice(userId, { ...options, signal, onProgress: setProgress }),
    );
    if (result.errorCode === null) {
      playSuccessHaptic();
    }
    return result;
  });
  return { ...sync, progress };
}

export type DeviceSync = ReturnType<typeof useDeviceSync>;
