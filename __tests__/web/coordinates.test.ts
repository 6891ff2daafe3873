import { parseCoordinate } from '../../web/src/parsing/coordinates';

describe('parseCoordinate', () => {
  test.each([
    '33.45, -112.075',
    '33.45 -112.075',
    ' (33.45,-112.075)\n',
    '33.45\t−112.075',
    '33,45; -112,075',
    'lat: 33.45, lng: -112.075',
    '33.45° N, 112.075° W',
    'N33.45 W112.075',
    '112.075 W, 33.45 N',
    '33°27\'00"N 112°04\'30"W',
    '33°27′00″N 112°04′30″W',
    "N 33° 27' W 112° 4.5'",
    'https://maps.example/maps/@33.45,-112.075,15z',
    'https://maps.example/maps/place/Clinic/@33.1,-112.9,15z/data=!3d33.45!4d-112.075',
    'https://maps.example/?ll=33.45%2C-112.075',
    'https://maps.example/#map=17/33.45/-112.075',
    'geo:33.45,-112.075',
  ])('reads %j', text => {
    expect(parseCoordinate(text)).toEqual({
      value: { lat: 33.45, lng: -112.075 },
    });
  });

  test('keeps the sign of an angle between -1 and 0', () => {
    expect(parseCoordinate("51°30' -0°30'").value).toEqual({
      lat: 51.5,
      lng: -0.5,
    });
  });

  test.each([
    ['', 'place the pin'],
    ['-112.075, 33.45', 'swapped'],
    ['33.45, -212', 'Longitude'],
    ['33.45', 'latitude and longitude'],
    ['33.45 N, 12 S', 'latitude and longitude'],
    ["33°75'N 112°04'W", 'below 60'],
    ['https://maps.example/AbC123', 'no coordinates'],
  ])('rejects %j and names the cause', (text, expectedCause) => {
    expect(parseCoordinate(text).error).toContain(expectedCause);
  });
});
