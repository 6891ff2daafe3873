export const KM_PER_MILE = 1.609344;

export function formatDistance(distanceKm: number, unit: 'km' | 'mi'): string {
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  return `${Number(distance.toFixed(1))} ${unit}`;
}
