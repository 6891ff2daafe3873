import L from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Coordinate } from '../../../../src/types/geo';
import { useMap } from './MapFrame';
import './layers.css';

const PIN_SIZE = 18;
const FIT_OPTIONS: L.FitBoundsOptions = {
  padding: [72, 48],
  maxZoom: 15,
  animate: false,
};

interface PinProps {
  kind: 'pickup' | 'destination' | 'provider' | 'stale' | 'landmark';
  coordinate: Coordinate;
  label: string;
  onMove?: (coordinate: Coordinate) => void;
}

export function MapPin({
  kind,
  coordinate: { lat, lng },
  label,
  onMove,
}: PinProps) {
  const map = useMap();
  const isDraggable = onMove !== undefined;
  const handleMove = useEffectEvent((coordinate: Coordinate) =>
    onMove?.(coordinate),
  );

  useEffect(() => {
    if (!map) {
      return;
    }
    // Leaflet treats a string as HTML, so the label goes in as a text node.
    const labelElement = document.createElement('span');
    labelElement.textContent = label;
    const marker = L.marker(
      { lat, lng },
      {
        icon: L.divIcon({
          className: `map-pin map-pin--${kind}`,
          html: labelElement,
          iconSize: [PIN_SIZE, PIN_SIZE],
        }),
        draggable: isDraggable,
        interactive: isDraggable,
        keyboard: false,
        zIndexOffset: kind === 'provider' || kind === 'stale' ? 1000 : 0,
      },
    );
    marker
      .on('dragend', () => handleMove(marker.getLatLng().wrap()))
      .addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, kind, lat, lng, label, isDraggable]);

  return null;
}

interface LineProps {
  kind: 'route' | 'estimate' | 'track' | 'gap';
  coordinates: Coordinate[];
}

export function MapLine({ kind, coordinates }: LineProps) {
  const map = useMap();
  useEffect(() => {
    if (!map) {
      return;
    }
    const line = L.polyline(coordinates, {
      className: `map-line map-line--${kind}`,
      interactive: false,
    }).addTo(map);
    return () => {
      line.remove();
    };
  }, [map, kind, coordinates]);
  return null;
}

interface FitProps {
  coordinates: Coordinate[];
  /** The view is fitted again whenever this changes. */
  fitKey: string;
  /** Keeps the view if it already shows all `coordinates`. */
  isOnlyWhenHidden?: boolean;
  /** Keeps the view once the user has touched the map. */
  stopsOnInteraction?: boolean;
}

export function MapFit({
  coordinates,
  fitKey,
  isOnlyWhenHidden,
  stopsOnInteraction,
}: FitProps) {
  const map = useMap();
  const hasInteractedRef = useRef(false);

  const fitView = useEffectEvent(() => {
    if (
      !map ||
      coordinates.length === 0 ||
      (stopsOnInteraction && hasInteractedRef.current)
    ) {
      return;
    }
    const bounds = L.latLngBounds(coordinates);
    if (!isOnlyWhenHidden || !map.getBounds().contains(bounds)) {
      map.fitBounds(bounds, FIT_OPTIONS);
    }
  });
  useEffect(() => fitView(), [map, fitKey]);

  useEffect(() => {
    const container = map?.getContainer();
    const recordInteraction = () => {
      hasInteractedRef.current = true;
    };
    const handleResize = () => fitView();
    container?.addEventListener('focusin', recordInteraction);
    map?.on('dragstart', recordInteraction).on('resize', handleResize);
    return () => {
      container?.removeEventListener('focusin', recordInteraction);
      map?.off('dragstart', recordInteraction).off('resize', handleResize);
    };
  }, [map]);

  return null;
}
