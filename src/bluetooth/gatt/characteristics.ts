import type { Characteristic } from '../../adapters/bluetooth';

function defineCharacteristic(serviceId: string, characteristicId: string): Characteristic {
  const expandUuid = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;
  return { serviceUuid: expandUuid(serviceId), uuid: expandUuid(characteristicId) };
}

export const CURRENT_TIME = defineCharacteristic('1805', '2a2b');
export const GLUCOSE_MEASUREMENT = defineCharacteristic('1808', '2a18');
export const GLUCOSE_CONTEXT = defineCharacteristic('1808', '2a34');
export const RECORD_ACCESS_CONTROL_POINT = defineCharacteristic('1808', '2a52');
export const SERIAL_NUMBER = defineCharacteristic('180a', '2a25');
export const BLOOD_PRESSURE_MEASUREMENT = defineCharacteristic('1810', '2a35');
export const GLUCOSE_FEATURE = defineCharacteristic('1808', '2a51');
export const BLOOD_PRESSURE_FEATURE = defineCharacteristic('1810', '2a49');
