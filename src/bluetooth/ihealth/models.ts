import type { Peripheral } from '../../adapters/bluetooth';
import { BLOOD_PRESSURE_MEASUREMENT, GLUCOSE_MEASUREMENT } from '../gatt/characteristics';
import type { DiscoveredMeter } from '../types';

interface IHealthModel extends Pick<DiscoveredMeter, 'kind' | 'canSync'> {
  namePattern: RegExp;
  /** A service that the peripheral must advertise. */
  serviceUuid?: string;
}

// The first match applies. Models that cannot sync use an encrypted, unpublished protocol.
const MODELS: IHealthModel[] = [
  { namePattern: /\b(BG1[AS]?|BG5S?)\b/i, kind: 'glucometer', canSync: false },
  {
    namePattern: /\b(BP3L|BP[57]S?|KN-?550[BL]T|KD-?723 ?SE)\b/i,
    kind: 'bp_monitor',
    canSync: false,
  },
  { namePattern: /\bKD-?(926|723)\b/i, kind: 'bp_monitor', canSync: true },
  {
    namePattern: /^iHealth/i,
    serviceUuid: GLUCOSE_MEASUREMENT.serviceUuid,
    kind: 'glucometer',
    canSync: true,
  },
  {
    namePattern: /^iHealth/i,
    serviceUuid: BLOOD_PRESSURE_MEASUREMENT.serviceUuid,
    kind: 'bp_monitor',
    canSync: true,
  },
];

export function recognizeIHealthMeter(peripheral: Peripheral): DiscoveredMeter | null {
  const { id, name, serviceUuids } = peripheral;
  const model = MODELS.find(
    ({ namePattern, serviceUuid }) =>
      namePattern.test(name) && (serviceUuid === undefined || serviceUuids.includes(serviceUuid)),
  );
  if (model === undefined) {
    return null;
  }
  return { maker: 'ihealth', kind: model.kind, model: name, ble_id: id, canSync: model.canSync };
}
