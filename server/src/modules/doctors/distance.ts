import { and, between, lte, or, sql, type SQL } from 'drizzle-orm';
import { doctorProfiles } from './tables.js';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The haversine distance in kilometres between `origin` and a clinic. */
export function buildDistanceExpression(origin: Coordinates): SQL<number> {
  const { lat, lng } = doctorProfiles;
  return sql`${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${lat} - ${origin.lat}) / 2) ^ 2 +
    cos(radians(${origin.lat})) * cos(radians(${lat})) * sin(radians(${lng} - ${origin.lng}) / 2) ^ 2
  )))`;
}

/** Matches clinics within `radiusKm`. The redundant bounding box is what the indexes can answer. */
export function buildRadiusCondition(origin: Coordinates, radiusKm: number): SQL | undefined {
  const latDelta = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  return and(
    between(doctorProfiles.lat, origin.lat - latDelta, origin.lat + latDelta),
    buildLongitudeCondition(origin, latDelta),
    lte(buildDistanceExpression(origin), radiusKm),
  );
}

function buildLongitudeCondition(origin: Coordinates, latDelta: number): SQL | undefined {
  const maxAbsoluteLat = Math.abs(origin.lat) + latDelta;
  if (maxAbsoluteLat >= 90) {
    // A circle around a pole contains every longitude.
    return undefined;
  }
  const lngDelta = latDelta / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  const crossesAntimeridian = Math.abs(origin.lng) + lngDelta > 180;
  const centers = crossesAntimeridian
    ? [origin.lng, origin.lng - 360 * Math.sign(origin.lng)]
    : [origin.lng];
  return or(...centers.map((lng) => between(doctorProfiles.lng, lng - lngDelta, lng + lngDelta)));
}
