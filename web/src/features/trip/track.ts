import type { Schemas } from '../../api/types';

type Point = Schemas['TrackPointOutput'];
type Gap = Pick<Schemas['StaffTripEvent'], 'at' | 'endedAt'>;

interface TrackSegment {
  kind: 'track' | 'gap';
  points: Point[];
}

/** Splits a track into connected segments, by whether they were driven during one of `gaps`. */
export function splitTrack(points: Point[], gaps: Gap[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  points.forEach((point, index) => {
    const previousPoint = points[index - 1];
    if (!previousPoint) {
      return;
    }
    const midpointMs =
      (Date.parse(previousPoint.recordedAt) + Date.parse(point.recordedAt)) / 2;
    const isInGap = gaps.some(
      ({ at, endedAt }) =>
        Date.parse(at) < midpointMs &&
        (!endedAt || midpointMs < Date.parse(endedAt)),
    );
    const kind = isInGap ? 'gap' : 'track';
    const lastSegment = segments.at(-1);
    if (lastSegment?.kind === kind) {
      lastSegment.points.push(point);
    } else {
      segments.push({ kind, points: [previousPoint, point] });
    }
  });
  return segments;
}
