import { splitTrack } from '../../web/src/features/trip/track';

const toTime = (minute: number) => `2027-01-11T10:0${minute}:00Z`;
const createPoint = (minute: number) => ({
  lat: minute,
  lng: 0,
  accuracyM: 5,
  recordedAt: toTime(minute),
});

describe('splitTrack', () => {
  test('marks the stretch driven during a gap, and keeps the segments connected', () => {
    const segments = splitTrack([0, 1, 2, 6, 7].map(createPoint), [
      { at: toTime(2), endedAt: toTime(6) },
    ]);

    expect(
      segments.map(({ kind, points }) => [
        kind,
        points.map(point => point.lat),
      ]),
    ).toEqual([
      ['track', [0, 1, 2]],
      ['gap', [2, 6]],
      ['track', [6, 7]],
    ]);
  });

  test('draws no line for a single point', () => {
    expect(splitTrack([createPoint(0)], [])).toEqual([]);
  });
});
