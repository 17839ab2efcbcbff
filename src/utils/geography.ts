export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const MIN_SPAN_DEGREES = 0.012;
const MARGIN_FACTOR = 1.5;

function getExtent(degrees: number[]) {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns a region that shows all `positions`, of which there must be at least one. */
export function getBoundingRegion(positions: Coordinates[]): MapRegion {
  const lat = getExtent(positions.map((position) => position.lat));
  const lng = getExtent(positions.map((position) => position.lng));
  return {
    latitude: lat.center,
    longitude: lng.center,
    // MapKit throws for a region that extends past a pole or around the globe.
    latitudeDelta: Math.min(lat.span, 2 * (90 - Math.abs(lat.center))),
    longitudeDelta: Math.min(lng.span, 359),
  };
}
