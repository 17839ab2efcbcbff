import { getErrorCode } from '../../adapters/bluetooth';
import { findSameDevice } from '../../bluetooth/pairMeter';
import type { DiscoveredMeter, PairedDevice } from '../../bluetooth/types';
import { useMeterPairing } from '../../hooks/devices/bluetooth';
import { useEnqueueOperation } from '../../hooks/readings/uploadQueue';
import { NearbyMeterCard } from './NearbyMeterCard';
import { UnsupportedMeterSheet } from './UnsupportedMeterSheet';
import { UserNumberSheet } from './UserNumberSheet';

interface PairingListProps {
  meters: DiscoveredMeter[];
  pairedDevices: PairedDevice[];
  onPairingStart: () => void;
  onPaired: (device: PairedDevice) => void;
}

export function PairingList({ meters, pairedDevices, onPairingStart, onPaired }: PairingListProps) {
  const pairing = useMeterPairing();
  const enqueueOperation = useEnqueueOperation();
  const errorCode = pairing.error && getErrorCode(pairing.error);

  async function saveDevice(device: PairedDevice) {
    pairing.reset();
    if (await enqueueOperation({ type: 'saveDevice', device })) {
      onPaired(device);
    }
  }

  function handlePair(meter: DiscoveredMeter) {
    onPairingStart();
    pairing.mutate(meter, {
      onSuccess({ device, supportsUserNumber }) {
        const pairedDevice = findSameDevice(pairedDevices, device);
        if (pairedDevice !== undefined) {
          void saveDevice({ ...pairedDevice, ble_id: device.ble_id });
        } else if (!supportsUserNumber) {
          void saveDevice(device);
        }
      },
    });
  }

  return (
    <>
      {meters.map((meter) => {
        const isSelected = pairing.variables === meter;
        return (
          <NearbyMeterCard
            key={meter.ble_id}
            meter={meter}
            isPairing={isSelected && pairing.isPending}
            isDisabled={pairing.isPending}
            errorCode={isSelected ? errorCode : null}
            onPair={() => handlePair(meter)}
            onCancel={pairing.cancel}
          />
        );
      })}
      {pairing.data?.supportsUserNumber && (
        <UserNumberSheet
          model={pairing.data.device.model}
          onChoose={(userNumber) => saveDevice({ ...pairing.data.device, user_number: userNumber })}
          onClose={pairing.reset}
        />
      )}
      {pairing.isError && errorCode === 'unsupported_model' && (
        <UnsupportedMeterSheet meter={pairing.variables} onClose={pairing.reset} />
      )}
    </>
  );
}
