import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { LatLng } from 'react-native-maps';

import type { RouteMapProps } from '../../src/platform/map';
import { GoogleRouteMap } from '../../src/platform/native/GoogleRouteMap';
import {
  createProjection,
  FOCUS_PADDING,
} from '../../src/platform/routeMap/projection';
import { SchematicMap } from '../../src/platform/routeMap/SchematicMap';
import { lightColors } from '../../src/theme/colors';

let mockFits: LatLng[][];
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle, useRef } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({
      fitToCoordinates: (corners: LatLng[]) => mockFits.push(corners),
    }));
    return <View {...props} />;
  }
  function Marker({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ redraw: mockRedraw }));
    return <View {...props} />;
  }
  // As in the library, a mounted line never loses its dash pattern.
  function Polyline({ lineDashPattern }: { lineDashPattern?: number[] }) {
    const pattern = useRef(lineDashPattern);
    pattern.current = lineDashPattern ?? pattern.current;
    return <View testID="route" lineDashPattern={pattern.current} />;
  }
  return { __esModule: true, default: MapView, Marker, Polyline };
});

const PICKUP = { lat: 33.4, lng: -112.2 };
const DESTINATION = { lat: 33.6, lng: -112.1 };
const PROPS: RouteMapProps = {
  pickup: PICKUP,
  destination: DESTINATION,
  route: [PICKUP, DESTINATION],
  isRouteEstimated: false,
  focus: [PICKUP, DESTINATION],
  insets: { top: 50, bottom: 200 },
  colors: lightColors,
  isDark: false,
  accessibilityLabel: 'Map',
};

function fireMapEvent(eventName: string, height = 600) {
  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { layout: { width: 390, height } },
  });
}

function renderReadyGoogleMap(height?: number) {
  render(<GoogleRouteMap {...PROPS} />);
  fireMapEvent('layout', height);
  fireMapEvent('mapReady');
}

beforeEach(() => {
  mockFits = [];
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('GoogleRouteMap', () => {
  test('does not fit before the map is ready', () => {
    render(<GoogleRouteMap {...PROPS} />);

    fireMapEvent('layout');

    expect(mockFits).toEqual([]);
  });

  test('does not fit a map that the insets cover', () => {
    renderReadyGoogleMap(260);

    expect(mockFits).toEqual([]);
  });

  test('fits the focus once ready and laid out', () => {
    renderReadyGoogleMap();

    expect(mockFits).toEqual([
      [
        { latitude: expect.closeTo(33.4), longitude: expect.closeTo(-112.2) },
        { latitude: expect.closeTo(33.6), longitude: expect.closeTo(-112.1) },
      ],
    ]);
  });

  test('follows a new focus', () => {
    renderReadyGoogleMap();

    screen.rerender(<GoogleRouteMap {...PROPS} focus={[DESTINATION]} />);

    expect(mockFits).toHaveLength(2);
  });

  test('leaves the camera where the user has just dragged it', () => {
    renderReadyGoogleMap();
    fireMapEvent('panDrag');

    screen.rerender(<GoogleRouteMap {...PROPS} focus={[DESTINATION]} />);

    expect(mockFits).toHaveLength(1);
  });

  test('draws a solid route after an estimated one', () => {
    render(<GoogleRouteMap {...PROPS} isRouteEstimated />);

    screen.rerender(<GoogleRouteMap {...PROPS} />);

    expect(screen.getByTestId('route').props.lineDashPattern).toBeUndefined();
  });

  test('sizes iOS dashes by the drawn route for a job with one location', () => {
    render(<GoogleRouteMap {...PROPS} destination={null} isRouteEstimated />);

    const [dashLengthM] = screen.getByTestId('route').props.lineDashPattern;

    expect(dashLengthM).toBeGreaterThan(100);
  });

  test('redraws the driver on Android when it gains a heading', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(
      <GoogleRouteMap {...PROPS} driver={{ ...PICKUP, headingDeg: null }} />,
    );
    mockRedraw.mockClear();

    screen.rerender(
      <GoogleRouteMap {...PROPS} driver={{ ...PICKUP, headingDeg: 90 }} />,
    );

    expect(mockRedraw).toHaveBeenCalledTimes(1);
  });
});

describe('SchematicMap', () => {
  test('draws one pin for a job with one location', () => {
    render(
      <SchematicMap
        {...PROPS}
        destination={null}
        route={[]}
        focus={[PICKUP]}
      />,
    );

    fireMapEvent('layout');

    expect(screen.getAllByTestId(/-pin$/)).toHaveLength(1);
  });

  test('keeps the focus clear of the insets', () => {
    const { project } = createProjection(
      PROPS.focus,
      { width: 390, height: 600 },
      PROPS.insets,
    );

    expect(project(DESTINATION).y).toBeCloseTo(50 + FOCUS_PADDING);
    expect(project(PICKUP).y).toBeCloseTo(400 - FOCUS_PADDING);
  });
});
