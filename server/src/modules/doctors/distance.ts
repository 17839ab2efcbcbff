import { and, between, lte, sql } from 'drizzle-orm';
import { buildOptionalCondition, defineParameter } from '../../db/statements.js';
import { doctorProfiles } from './tables.js';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WORLD_BOUNDS = { south: -90, north: 90, west: -180, east: 180 };

export interface Coordinates {
  lat: number;
  lng: number;
}

const { lat, lng } = doctorProfiles;
const originLat = defineParameter('originLat', 'float8');
const originLng = defineParameter('originLng', 'float8');
const maxDistanceKm = defineParameter('maxDistanceKm', 'float8');

/** The haversine distance between the origin and a clinic, or null without an origin. */
export const distanceKm = sql<number | null>`case when ${originLat} is not null then
  ${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${lat} - ${originLat}) / 2) ^ 2 +
    cos(radians(${originLat})) * cos(radians(${lat})) * sin(radians(${lng} - ${originLng}) / 2) ^ 2
  )))
end`;

/** The redundant bounding box is what the indexes can answer. */
export const isWithinRadius = buildOptionalCondition(
  maxDistanceKm,
  and(
    between(lat, sql.placeholder('south'), sql.placeholder('north')),
    between(lng, sql.placeholder('west'), sql.placeholder('east')),
    lte(distanceKm, maxDistanceKm),
  ),
);

/** Returns the placeholder values of `distanceKm` and `isWithinRadius`. */
export function getDistanceValues(origin?: Coordinates, radiusKm?: number) {
  return {
    originLat: origin?.lat,
    originLng: origin?.lng,
    maxDistanceKm: radiusKm,
    ...(origin && radiusKm ? getBounds(origin, radiusKm) : WORLD_BOUNDS),
  };
}

function getBounds(origin: Coordinates, radiusKm: number) {
  const latDelta = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const latBounds = { south: origin.lat - latDelta, north: origin.lat + latDelta };
  const maxAbsoluteLat = Math.abs(origin.lat) + latDelta;
  const lngDelta = latDelta / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  const containsPole = maxAbsoluteLat >= 90;
  const crossesAntimeridian = Math.abs(origin.lng) + lngDelta > 180;
  return containsPole || crossesAntimeridian
    ? { ...WORLD_BOUNDS, ...latBounds }
    : { ...latBounds, west: origin.lng - lngDelta, east: origin.lng + lngDelta };
}
