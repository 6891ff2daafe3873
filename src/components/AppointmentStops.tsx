import { splitAddress } from '../utils/address';
import {
  type AppointmentFacts,
  hasRide,
  type LocatedAppointment,
} from '../utils/appointment';
import { RouteStops } from './RouteStops';

/** The pickup and destination areas, which every recipient of an offer may see. */
export function AreaStops({ facts }: { facts: AppointmentFacts }) {
  return (
    <RouteStops
      pickup={{ title: facts.pickupArea }}
      destination={hasRide(facts) ? { title: facts.destArea } : null}
    />
  );
}

export function AddressStops({ facts }: { facts: LocatedAppointment }) {
  return (
    <RouteStops
      pickup={splitAddress(facts.pickupAddress)}
      destination={hasRide(facts) ? splitAddress(facts.destAddress) : null}
    />
  );
}
