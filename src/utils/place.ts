import { t } from 'i18next';
import type { Town } from '../services/schema.generated';
import type { Coordinates } from './geography';

/** A town that the user chose, or the phone's position. */
export type Place = Town | Coordinates;

export function formatPlace(place: Place): string {
  if (!('name' in place)) {
    return t('place.currentPosition');
  }
  const hasDistinctRegion = place.region !== null && place.region !== place.name;
  return `${place.name}, ${hasDistinctRegion ? place.region : place.country}`;
}

export function getPlaceTimeZone(place: Place | undefined): string | undefined {
  return place !== undefined && 'time_zone' in place ? place.time_zone : undefined;
}
