import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';

import type { RouteMapProps } from '../map';
import { FOCUS_PADDING, getFocusBounds } from '../routeMap/projection';

/** The camera stays where the user dragged it for this long. */
const GESTURE_HOLD_MS = 10_000;

const EDGE_PADDING = {
  top: FOCUS_PADDING,
  right: FOCUS_PADDING,
  bottom: FOCUS_PADDING,
  left: FOCUS_PADDING,
};

/** Returns the MapView props that keep `focus` in view. */
export function useMapCamera({ focus, insets }: RouteMapProps) {
  const ref = useRef<MapView>(null);
  const hasFitted = useRef(false);
  const draggedAtMs = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const { lat, lng } = getFocusBounds(focus);
  const visibleHeight = height - insets.top - insets.bottom;

  useEffect(() => {
    // Android crashes if it fits a map that is not ready or has no room.
    const canFit = isReady && visibleHeight > 2 * FOCUS_PADDING;
    if (!canFit || Date.now() - draggedAtMs.current < GESTURE_HOLD_MS) {
      return;
    }
    const corners = [-0.5, 0.5].map(side => ({
      latitude: lat.center + side * lat.span,
      longitude: lng.center + side * lng.span,
    }));
    ref.current?.fitToCoordinates(corners, {
      edgePadding: EDGE_PADDING,
      animated: hasFitted.current,
    });
    hasFitted.current = true;
  }, [isReady, visibleHeight, lat.center, lat.span, lng.center, lng.span]);

  return {
    ref,
    initialRegion: {
      latitude: lat.center,
      longitude: lng.center,
      latitudeDelta: lat.span,
      longitudeDelta: lng.span,
    },
    // It also keeps Google's logo uncovered, as the Maps terms require.
    mapPadding: isReady ? { ...insets, left: 0, right: 0 } : undefined,
    onMapReady: () => setIsReady(true),
    onLayout: (event: LayoutChangeEvent) =>
      setHeight(event.nativeEvent.layout.height),
    onPanDrag: () => {
      draggedAtMs.current = Date.now();
    },
  };
}
