import type { Coordinate } from '../../types/geo';
import type { RouteMapProps } from '../map';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  project(coordinate: Coordinate): Point;
  /** The coordinate under a point of the view. */
  unproject(point: Point): Coordinate;
  pointsPerDegreeLat: number;
}

/** Space in points between the focus and the edges of the visible map. */
export const FOCUS_PADDING = 36;

/** About 900 m. It limits the zoom when the focus is a single coordinate. */
const MINIMUM_SPAN_DEG = 0.008;

function getRange(values: number[], minimumSpan: number) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    center: (minimum + maximum) / 2,
    span: Math.max(maximum - minimum, minimumSpan),
  };
}

/** Returns the box around `focus`, at least `MINIMUM_SPAN_DEG` on each side. */
export function getFocusBounds(focus: Coordinate[]) {
  return {
    lat: getRange(
      focus.map(({ lat }) => lat),
      MINIMUM_SPAN_DEG,
    ),
    lng: getRange(
      focus.map(({ lng }) => lng),
      MINIMUM_SPAN_DEG,
    ),
  };
}

/** Fits `focus` into the part of a view of `size` that `insets` leave visible. */
export function createProjection(
  focus: Coordinate[],
  size: Size,
  insets: RouteMapProps['insets'],
): Projection {
  const { lat, lng } = getFocusBounds(focus);
  const lngScale = Math.cos((lat.center * Math.PI) / 180);
  const visibleHeight = size.height - insets.top - insets.bottom;
  const pointsPerDegreeLat = Math.min(
    Math.max(size.width - 2 * FOCUS_PADDING, FOCUS_PADDING) /
      (lng.span * lngScale),
    Math.max(visibleHeight - 2 * FOCUS_PADDING, FOCUS_PADDING) / lat.span,
  );
  const pointsPerDegreeLng = pointsPerDegreeLat * lngScale;
  const center = { x: size.width / 2, y: insets.top + visibleHeight / 2 };

  return {
    pointsPerDegreeLat,
    project: coordinate => ({
      x: center.x + (coordinate.lng - lng.center) * pointsPerDegreeLng,
      y: center.y - (coordinate.lat - lat.center) * pointsPerDegreeLat,
    }),
    unproject: ({ x, y }) => ({
      lat: lat.center - (y - center.y) / pointsPerDegreeLat,
      lng: lng.center + (x - center.x) / pointsPerDegreeLng,
    }),
  };
}
