import type { ComponentType } from 'react';

import type { Colors } from '../theme/colors';
import type { Coordinate } from '../types/geo';

export interface RouteMapProps {
  pickup: Coordinate;
  /** Null for a job with one location. */
  destination: Coordinate | null;
  route: Coordinate[];
  /** An estimated route is a straight line and is drawn dashed. */
  isRouteEstimated: boolean;
  driver?: (Coordinate & { headingDeg: number | null }) | null;
  /** Coordinates that the camera keeps in view. Never empty. */
  focus: Coordinate[];
  /** Points at the map's top and bottom edges that other views cover. */
  insets: { top: number; bottom: number };
  colors: Colors;
  isDark: boolean;
  accessibilityLabel: string;
}

/** A map that fills its parent view. */
export type RouteMapComponent = ComponentType<RouteMapProps>;
