import type { Coordinates, MapRegion } from '../utils/geography';

export interface MapMarker extends Coordinates {
  id: string;
  /** For screen readers. */
  label: string;
  isHighlighted: boolean;
}

/** The map fills its parent. Without either handler it is a static picture. */
export interface MapViewProps {
  /** The map moves here whenever the values change; in between, the user can pan it. */
  region: MapRegion;
  markers: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (position: Coordinates) => void;
}
