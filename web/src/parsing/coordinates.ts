import type { Coordinate } from '../../../src/types/geo';
import type { ParseResult } from './result';
import { normalizeText } from './text';

const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;

/** In a map link, the place marker is more exact than the center of the view. */
const LINK_PATTERNS = [
  new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(`mlat=(${DECIMAL})&mlon=(${DECIMAL})`),
  new RegExp(
    `(?:[?&](?:q|ll|query|coordinate|destination)=|geo:)(${DECIMAL}),[+ ]?(${DECIMAL})`,
  ),
  new RegExp(`@(${DECIMAL}),(${DECIMAL})`),
  new RegExp(`#map=\\d+/(${DECIMAL})/(${DECIMAL})`),
];

/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`(${DECIMAL})\s*(?:°\s*(?:(\d+(?:\.\d+)?)\s*'\s*(?:(\d+(?:\.\d+)?)\s*(?:"|''))?)?)?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^${ANGLE}\s*([NSEW])?[\s,;/]+${ANGLE}\s*([NSEW])?$`,
);
const PREFIXED_PAIR_PATTERN =
  /^([NSEW])\s*([^NSEW]+?)[\s,;]+([NSEW])\s*([^NSEW]+)$/;
const FORMAT_ERROR = 'Enter latitude and longitude, like 33.4484, -112.0740.';

function toDegrees([
  degrees = '',
  minutes = '0',
  seconds = '0',
  hemisphere = '',
]: (string | undefined)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const magnitude =
    Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/.test(hemisphere)
    ? -magnitude
    : magnitude;
}

function checkRange(lat: number, lng: number): ParseResult<Coordinate> {
  if (Number.isNaN(lat + lng)) {
    return { error: 'Minutes and seconds must be below 60.' };
  }
  if (Math.abs(lng) > 180) {
    return { error: 'Longitude must be between -180 and 180.' };
  }
  if (Math.abs(lat) > 90) {
    return {
      error:
        'Latitude comes first and must be between -90 and 90. Are the two swapped?',
    };
  }
  return {
    value: { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) },
  };
}

function parseLink(link: string): ParseResult<Coordinate> {
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map(pattern => pattern.exec(decodedLink)).find(
    Boolean,
  );
  return match
    ? checkRange(Number(match[1]), Number(match[2]))
    : {
        error:
          'This link holds no coordinates. Open it and copy the coordinates from the map.',
      };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinate(input: string): ParseResult<Coordinate> {
  const text = normalizeText(input.replace(/º/g, '°'));
  if (!text) {
    return { error: 'Paste coordinates or place the pin on the map.' };
  }
  if (/^(https?:|geo:|www\.)/i.test(text)) {
    return parseLink(text);
  }
  const pair = text
    .toUpperCase()
    .replace(/[()[\]]|(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\s*[:=]?/g, '')
    .trim()
    .replace(/^(-?\d+),(\d+)([,;]?\s+-?\d+),(\d+)$/, '$1.$2$3.$4')
    .replace(PREFIXED_PAIR_PATTERN, '$2$1 $4$3');
  const match = PAIR_PATTERN.exec(pair);
  if (!match) {
    return { error: FORMAT_ERROR };
  }
  const [first, second] = [
    toDegrees(match.slice(1, 5)),
    toDegrees(match.slice(5, 9)),
  ];
  const isLongitudeFirst = /[EW]/.test(match[4] ?? '');
  const isLongitudeSecond = /[EW]/.test(match[8] ?? '');
  if (match[4] && match[8] && isLongitudeFirst === isLongitudeSecond) {
    return { error: FORMAT_ERROR };
  }
  return isLongitudeFirst
    ? checkRange(second, first)
    : checkRange(first, second);
}

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}
