import { useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type MapMarker,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { Coordinate } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import type { RouteMapProps } from '../map';
import { ROUTE_WIDTH } from '../routeMap/palette';
import { DestinationPin, DriverPin, PickupPin } from '../routeMap/pins';
import { createGoogleMapStyle } from './googleMapStyle';
import { useMapCamera } from './useMapCamera';

const PIN_ANCHOR = { x: 0.5, y: 0.5 };
const ANDROID_DASH_LENGTH_PX = 24;
const IOS_DASHES_PER_ROUTE = 20;

function toLatLng({ lat, lng }: Coordinate) {
  return { latitude: lat, longitude: lng };
}

/** Google's SDK measures dashes in pixels on Android and in meters on iOS. */
function getDashPattern({ pickup, route }: RouteMapProps): number[] {
  const routeLengthM = getDistanceM(route[0] ?? pickup, route.at(-1) ?? pickup);
  const length =
    Platform.OS === 'ios'
      ? Math.max(1, routeLengthM / (2 * IOS_DASHES_PER_ROUTE))
      : ANDROID_DASH_LENGTH_PX;
  return [length, length];
}

function DriverMarker({
  driver,
  colors,
}: {
  driver: NonNullable<RouteMapProps['driver']>;
  colors: RouteMapProps['colors'];
}) {
  const markerRef = useRef<MapMarker>(null);
  const hasHeading = driver.headingDeg !== null;

  useEffect(() => {
    // Android draws a marker from a bitmap, which a new icon does not refresh.
    if (Platform.OS === 'android') {
      markerRef.current?.redraw();
    }
  }, [hasHeading]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(driver)}
      anchor={PIN_ANCHOR}
      rotation={driver.headingDeg ?? 0}
      zIndex={1}
      flat
    >
      <DriverPin colors={colors} hasHeading={hasHeading} />
    </Marker>
  );
}

function ThemedMap(props: RouteMapProps) {
  const { colors, isDark, route, destination, driver } = props;
  const cameraProps = useMapCamera(props);
  const mapStyle = useMemo(
    () => createGoogleMapStyle(colors, isDark),
    [colors, isDark],
  );
  const routeCoordinates = useMemo(() => route.map(toLatLng), [route]);

  return (
    <MapView
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      accessibilityLabel={props.accessibilityLabel}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {route.length > 1 && (
        <Polyline
          coordinates={routeCoordinates}
          strokeColor={colors.primary}
          strokeWidth={ROUTE_WIDTH}
          lineDashPattern={
            props.isRouteEstimated ? getDashPattern(props) : undefined
          }
        />
      )}
      <Marker coordinate={toLatLng(props.pickup)} anchor={PIN_ANCHOR}>
        <PickupPin colors={colors} />
      </Marker>
      {destination && (
        <Marker coordinate={toLatLng(destination)} anchor={PIN_ANCHOR}>
          <DestinationPin colors={colors} />
        </Marker>
      )}
      {driver && <DriverMarker driver={driver} colors={colors} />}
    </MapView>
  );
}

export function GoogleRouteMap(props: RouteMapProps) {
  // A mounted map cannot apply these changes. Android reads the style only on
  // mount and loses a marker when a child is inserted before it, and neither
  // platform removes a dash pattern.
  const key = [props.isDark, props.route.length > 1, props.isRouteEstimated];
  return <ThemedMap key={key.join()} {...props} />;
}
