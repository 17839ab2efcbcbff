import type { Coordinates } from '../utils/geography';

type PositionFailure = 'denied' | 'unavailable';
export type PositionResult = { position: Coordinates } | { failure: PositionFailure };

export interface LocationProvider {
  /** Never prompts the user. */
  hasPermission: () => Promise<boolean>;
  /** Prompts for permission when the system still allows it. */
  getCurrentPosition: () => Promise<PositionResult>;
}
