import type {
  AppointmentStatus,
  Assignment,
  FullAssignment,
  FullOffer,
  Mobility,
  OfferSummary,
  ServiceType,
  Vehicle,
} from '../types/api';
import type { Coordinate } from '../types/geo';
import { decodePolyline } from './polyline';

export type AppointmentFacts = OfferSummary | Assignment;
export type LocatedAppointment = FullOffer | FullAssignment;

export interface RouteGeometry {
  pickup: Coordinate;
  /** Null for a job with one location. */
  destination: Coordinate | null;
  route: Coordinate[];
}

/** An interpreting-only job has one location and no vehicle. */
export function hasRide({ serviceType }: { serviceType: ServiceType }) {
  return serviceType !== 'interpreting';
}

/** Selects the set of step labels. */
export function getJobKind(appointment: { serviceType: ServiceType }) {
  return hasRide(appointment) ? 'transport' : 'interpreting';
}

export function getRouteGeometry(
  appointment: LocatedAppointment,
): RouteGeometry {
  const pickup = { lat: appointment.pickupLat, lng: appointment.pickupLng };
  if (!hasRide(appointment)) {
    return { pickup, destination: null, route: [] };
  }
  return {
    pickup,
    destination: { lat: appointment.destLat, lng: appointment.destLng },
    route: decodePolyline(appointment.routePolyline),
  };
}

/** Returns the error code with which the server refuses `vehicle`, or null if it fits. */
export function getVehicleMismatch(vehicle: Vehicle, mobility: Mobility) {
  if (mobility === 'wheelchair' && !vehicle.wheelchairAccessible) {
    return 'wheelchair_vehicle_required';
  }
  if (mobility === 'stretcher' && !vehicle.stretcherCapable) {
    return 'stretcher_vehicle_required';
  }
  return null;
}

export function hasReturnRide(facts: AppointmentFacts): boolean {
  return hasRide(facts) && facts.roundTrip;
}

/** Returns where the provider is headed: the destination once the patient is on board. */
export function getNextStop(
  assignment: FullAssignment,
  status: AppointmentStatus,
): { address: string; coordinate: Coordinate } {
  return status === 'on_board' && hasRide(assignment)
    ? {
        address: assignment.destAddress,
        coordinate: { lat: assignment.destLat, lng: assignment.destLng },
      }
    : {
        address: assignment.pickupAddress,
        coordinate: { lat: assignment.pickupLat, lng: assignment.pickupLng },
      };
}
