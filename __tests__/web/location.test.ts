import { parseStop } from '../../web/src/features/locations/location';

test('an eastern longitude in an American time zone names the missing minus sign', () => {
  const { coordinate } = parseStop(
    '5 Elm St',
    'Mesa',
    '33.41, 111.83',
    'America/Phoenix',
  );
  expect(coordinate.error).toContain('minus sign');
});

test('an eastern longitude is accepted in an eastern time zone', () => {
  const { coordinate } = parseStop(
    '5 Elm St',
    'Hagåtña',
    '13.47, 144.75',
    'Pacific/Guam',
  );
  expect(coordinate.value).toEqual({ lat: 13.47, lng: 144.75 });
});
