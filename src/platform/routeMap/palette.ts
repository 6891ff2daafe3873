/** Colors of the ground under the route, for Google's tiles and without them. */
const LIGHT_PALETTE = {
  land: '#E6EAF0',
  road: '#FFFFFF',
  park: '#CDE8D4',
  water: '#C5DCF5',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  land: '#171B22',
  road: '#282E39',
  park: '#18291F',
  water: '#14263D',
};

export function getMapPalette(isDark: boolean) {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

export const ROUTE_WIDTH = 5;
