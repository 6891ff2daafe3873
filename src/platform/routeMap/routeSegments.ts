import type { Point } from './projection';

export interface Segment {
  center: Point;
  length: number;
  angleRad: number;
}

/** Vertices closer than this many points to the previous one are skipped. */
const MINIMUM_SEGMENT_LENGTH = 3;
const DASH_PERIOD = 14;
const DASH_LENGTH = 4;
/** Bounds the view count when a zoomed-in route runs far off screen. */
const MAXIMUM_DASH_COUNT = 400;

function createSegment(start: Point, end: Point): Segment {
  return {
    center: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    length: Math.hypot(end.x - start.x, end.y - start.y),
    angleRad: Math.atan2(end.y - start.y, end.x - start.x),
  };
}

/** Splits a line through `points` into straight segments. */
export function getSolidSegments(points: Point[]): Segment[] {
  const segments: Segment[] = [];
  let start = points[0];
  for (const end of points) {
    const segment = createSegment(start ?? end, end);
    if (segment.length >= MINIMUM_SEGMENT_LENGTH) {
      segments.push(segment);
      start = end;
    }
  }
  return segments;
}

/** Replaces `segment` with evenly spaced dashes along it. */
export function splitIntoDashes(segment: Segment): Segment[] {
  const { center, length, angleRad } = segment;
  const dashCount = Math.min(
    Math.ceil(length / DASH_PERIOD),
    MAXIMUM_DASH_COUNT,
  );
  return Array.from({ length: dashCount }, (_, index) => {
    const offset = ((index + 0.5) / dashCount - 0.5) * length;
    return {
      center: {
        x: center.x + offset * Math.cos(angleRad),
        y: center.y + offset * Math.sin(angleRad),
      },
      length: DASH_LENGTH,
      angleRad,
    };
  });
}
