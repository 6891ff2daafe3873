import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import type { RouteMapProps } from '../map';
import { getMapPalette, ROUTE_WIDTH } from './palette';
import { DestinationPin, DriverPin, PickupPin, PIN_FRAME_SIZE } from './pins';
import { createProjection } from './projection';
import type { Point, Projection, Size } from './projection';
import { getSolidSegments, splitIntoDashes } from './routeSegments';
import type { Segment } from './routeSegments';

interface SchematicMapProps extends RouteMapProps {
  /** Draws the ground under the route. The default is a plain color. */
  renderGround?: (projection: Projection, size: Size) => ReactNode;
}

function getSegmentStyle({ center, length, angleRad }: Segment): ViewStyle {
  // The extra ROUTE_WIDTH makes the round caps of adjacent segments overlap.
  const width = length + ROUTE_WIDTH;
  return {
    left: center.x - width / 2,
    top: center.y - ROUTE_WIDTH / 2,
    width,
    transform: [{ rotate: `${angleRad}rad` }],
  };
}

function getPinStyle({ x, y }: Point, rotationDeg = 0): ViewStyle {
  return {
    position: 'absolute',
    left: x - PIN_FRAME_SIZE / 2,
    top: y - PIN_FRAME_SIZE / 2,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
}

function MapLayers({ size, ...props }: SchematicMapProps & { size: Size }) {
  const { colors, destination, driver } = props;
  const projection = createProjection(props.focus, size, props.insets);
  const { project } = projection;
  const solidSegments = getSolidSegments(props.route.map(project));
  const segments = props.isRouteEstimated
    ? solidSegments.flatMap(splitIntoDashes)
    : solidSegments;

  return (
    <>
      {props.renderGround?.(projection, size)}
      {segments.map((segment, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors.primary },
            getSegmentStyle(segment),
          ]}
        />
      ))}
      <View style={getPinStyle(project(props.pickup))} testID="pickup-pin">
        <PickupPin colors={colors} />
      </View>
      {destination && (
        <View
          style={getPinStyle(project(destination))}
          testID="destination-pin"
        >
          <DestinationPin colors={colors} />
        </View>
      )}
      {driver && (
        <View
          style={getPinStyle(project(driver), driver.headingDeg ?? 0)}
          testID="driver-pin"
        >
          <DriverPin colors={colors} hasHeading={driver.headingDeg !== null} />
        </View>
      )}
    </>
  );
}

/** Draws the route and pins with plain views, so it needs no tiles and no key. */
export function SchematicMap(props: SchematicMapProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        { backgroundColor: getMapPalette(props.isDark).land },
      ]}
    >
      {size && <MapLayers {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  segment: {
    position: 'absolute',
    height: ROUTE_WIDTH,
    borderRadius: ROUTE_WIDTH / 2,
  },
});
