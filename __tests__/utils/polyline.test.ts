import { decodePolyline } from '../../src/utils/polyline';

test('decodes the reference example of the polyline format', () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC_mqNvxq`@')).toEqual([
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
    { lat: 43.252, lng: -126.453 },
  ]);
});

test('ignores a latitude without its longitude', () => {
  expect(decodePolyline('_p~iF~ps|U_ulL')).toHaveLength(1);
});
