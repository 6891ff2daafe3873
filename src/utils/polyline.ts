/* eslint-disable no-bitwise -- The polyline format is defined in bit operations. */
import type { Coordinate } from '../types/geo';

const PRECISION_FACTOR = 1e5;
const ASCII_OFFSET = 63;
const CONTINUATION_BIT = 0x20;
const CHUNK_MASK = 0x1f;
const CHUNK_BIT_COUNT = 5;

function decodeDeltas(polyline: string): number[] {
  const deltas: number[] = [];
  let value = 0;
  let shift = 0;
  for (const character of polyline) {
    const chunk = character.charCodeAt(0) - ASCII_OFFSET;
    value |= (chunk & CHUNK_MASK) << shift;
    shift += CHUNK_BIT_COUNT;
    if ((chunk & CONTINUATION_BIT) === 0) {
      deltas.push(value & 1 ? ~(value >> 1) : value >> 1);
      value = 0;
      shift = 0;
    }
  }
  return deltas;
}

/** Decodes an encoded polyline of precision 5. An incomplete last pair is ignored. */
export function decodePolyline(polyline: string): Coordinate[] {
  const coordinates: Coordinate[] = [];
  let lat = 0;
  let lng = 0;
  decodeDeltas(polyline).forEach((delta, index) => {
    if (index % 2 === 0) {
      lat += delta;
      return;
    }
    lng += delta;
    coordinates.push({
      lat: lat / PRECISION_FACTOR,
      lng: lng / PRECISION_FACTOR,
    });
  });
  return coordinates;
}
