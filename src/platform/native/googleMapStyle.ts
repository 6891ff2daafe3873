import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '../../theme/colors';
import { getMapPalette } from '../routeMap/palette';

function createRule(
  featureType: string,
  elementType: string,
  styler: object,
): MapStyleElement {
  return { featureType, elementType, stylers: [styler] };
}

/** Mutes Google's tiles to the app's palette, so that the route stands out. */
export function createGoogleMapStyle(
  colors: Colors,
  isDark: boolean,
): MapStyleElement[] {
  const { land, road, park, water } = getMapPalette(isDark);
  return [
    createRule('all', 'geometry', { color: land }),
    createRule('road', 'geometry', { color: road }),
    createRule('poi.park', 'geometry', { color: park }),
    createRule('water', 'geometry', { color: water }),
    createRule('all', 'labels.text.fill', { color: colors.textSecondary }),
    createRule('all', 'labels.text.stroke', { color: land }),
    createRule('poi.business', 'all', { visibility: 'off' }),
    createRule('transit', 'all', { visibility: 'off' }),
  ];
}
