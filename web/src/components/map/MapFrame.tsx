import L from 'leaflet';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { Coordinate } from '../../../../src/types/geo';
import { useProfile } from '../../api/profile';
import { usePreferences } from '../../hooks/usePreferences';
import 'leaflet/dist/leaflet.css';
import './MapFrame.css';

const CONTIGUOUS_US_CENTER = { lat: 39.5, lng: -98.35 };
const MAX_ZOOM = 19;
const MapContext = createContext<L.Map | undefined>(undefined);

export function useMap(): L.Map | undefined {
  return useContext(MapContext);
}

interface MapFrameProps {
  label: string;
  height: number;
  onClick?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

/** A Leaflet map. Without a tile server it draws its layers and scale on a plain grid. */
export function MapFrame({ label, height, onClick, children }: MapFrameProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const { mapTileUrl, mapAttribution } = useProfile();
  const { distanceUnit } = usePreferences();

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const createdMap = L.map(containerRef.current, {
      center: CONTIGUOUS_US_CENTER,
      zoom: 3,
      minZoom: 2,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      // An animation that outlives the map throws in Leaflet 1.9.
      zoomAnimation: false,
      scrollWheelZoom: false,
      attributionControl: false,
    });

    // Leaflet observes only the window, and a dialog gets its size after mounting.
    const observer = new ResizeObserver(() => createdMap.invalidateSize());
    observer.observe(containerRef.current);
    setMap(createdMap);
    return () => {
      observer.disconnect();
      createdMap.remove();
      setMap(undefined);
    };
  }, []);

  useEffect(() => {
    if (!map || !mapTileUrl) {
      return;
    }
    const tiles = L.tileLayer(mapTileUrl, { maxZoom: MAX_ZOOM }).addTo(map);
    return () => {
      tiles.remove();
    };
  }, [map, mapTileUrl]);

  useEffect(() => {
    const scale = L.control.scale({
      metric: distanceUnit === 'km',
      imperial: distanceUnit === 'mi',
    });
    map?.addControl(scale);
    return () => {
      scale.remove();
    };
  }, [map, distanceUnit]);

  useEffect(() => {
    const handleClick = (event: L.LeafletMouseEvent) =>
      onClick?.(event.latlng.wrap());
    map?.on('click', handleClick);
    return () => {
      map?.off('click', handleClick);
    };
  }, [map, onClick]);

  return (
    <div className={`map ${onClick ? 'map--editable' : ''}`} style={{ height }}>
      <div
        ref={containerRef}
        className="map__canvas"
        role="group"
        aria-label={label}
      />
      {mapTileUrl && mapAttribution && (
        <p className="map__attribution">{mapAttribution}</p>
      )}
      <MapContext value={map}>{children}</MapContext>
    </div>
  );
}
