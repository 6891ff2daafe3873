import { AppointmentMap } from '../../components/AppointmentMap';
import { useTripState } from '../../hooks/useServices';
import { radius } from '../../theme/tokens';
import { getNextStop, type RouteGeometry } from '../../utils/appointment';
import type { RunningTripProps } from './steps';

interface TripMapProps extends RunningTripProps {
  geometry: RouteGeometry;
  topInset: number;
}

/** Keeps the driver and the next stop in view, and the whole route while waiting at the pickup. */
export function TripMap({
  assignment,
  status,
  geometry,
  topInset,
}: TripMapProps) {
  const position = useTripState(state => state.position);
  const focus = [
    getNextStop(assignment, status).coordinate,
    position ?? geometry.pickup,
    ...(status === 'at_pickup' ? geometry.route : []),
  ];
  // The server has no route to the pickup, so that leg is a dashed straight line.
  const approach = status === 'en_route' &&
    position && [position, geometry.pickup];
  return (
    <AppointmentMap
      {...geometry}
      route={approach || geometry.route}
      isRouteEstimated={Boolean(approach) || assignment.isRouteEstimated}
      driver={position}
      focus={focus}
      insets={{ top: topInset, bottom: radius.sheet }}
    />
  );
}
