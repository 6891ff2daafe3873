import { useState, type ReactNode } from 'react';
import type { Coordinate } from '../../../../src/types/geo';
import { useSavedLocations } from '../../api/locations';
import { MapFit, MapPin } from '../../components/map/layers';
import { MapFrame } from '../../components/map/MapFrame';
import { formatCoordinate } from '../../parsing/coordinates';

/** Saved locations shown for orientation until the first pin is placed. */
const MAX_LANDMARKS = 8;

export interface EditablePin {
  kind: 'pickup' | 'destination';
  label: string;
  coordinate?: Coordinate;
  movePin: (coordinate: Coordinate) => void;
}

/** A map on which a click places the first missing pin, or else moves the last one. */
export function PinMap({
  pins,
  height,
  children,
}: {
  pins: EditablePin[];
  height: number;
  children?: ReactNode;
}) {
  const landmarks = useSavedLocations().data?.slice(0, MAX_LANDMARKS) ?? [];
  const [lastPlacedText, setLastPlacedText] = useState<string>();
  const coordinates = pins.flatMap(pin => pin.coordinate ?? []);
  const nextPin = pins.find(pin => !pin.coordinate) ?? pins.at(-1);

  function placePin(pin: EditablePin | undefined, coordinate: Coordinate) {
    setLastPlacedText(formatCoordinate(coordinate));
    pin?.movePin(coordinate);
  }

  // The view follows typed coordinates, but stays put while pins are placed on it.
  const isPlacedOnMap = coordinates.some(
    coordinate => formatCoordinate(coordinate) === lastPlacedText,
  );
  const fitCoordinates = coordinates.length > 0 ? coordinates : landmarks;

  return (
    <MapFrame
      label="Map for placing pins"
      height={height}
      onClick={coordinate => placePin(nextPin, coordinate)}
    >
      {children}
      {coordinates.length === 0 &&
        landmarks.map(location => (
          <MapPin
            key={location.id}
            kind="landmark"
            label={location.name}
            coordinate={location}
          />
        ))}
      {pins.map(
        pin =>
          pin.coordinate && (
            <MapPin
              key={pin.kind}
              kind={pin.kind}
              label={pin.label}
              coordinate={pin.coordinate}
              onMove={coordinate => placePin(pin, coordinate)}
            />
          ),
      )}
      <MapFit
        coordinates={fitCoordinates}
        fitKey={JSON.stringify(fitCoordinates)}
        isOnlyWhenHidden={isPlacedOnMap}
      />
      <p className="map__overlay badge tone-primary">
        {nextPin?.coordinate
          ? 'Drag a pin to adjust it'
          : `Click to place: ${nextPin?.label}`}
      </p>
    </MapFrame>
  );
}
