import type { LocationAccess, LocationAdapter } from '../../platform/location';
import type { TripStore } from '../../stores/tripStore';

/** Reads and requests location access, and keeps the result in the trip store. */
export function createLocationAccess(
  location: LocationAdapter,
  store: TripStore,
) {
  function publishAccess(access: LocationAccess): LocationAccess {
    const previous = store.getState().access;
    if (
      previous?.permission !== access.permission ||
      previous.isServiceEnabled !== access.isServiceEnabled
    ) {
      store.setState({ access });
    }
    return access;
  }

  return {
    refreshAccess: () => location.getAccess().then(publishAccess),
    requestAccess: () => location.requestAccess().then(publishAccess),
    requestBackgroundAccess: () =>
      location.requestBackgroundAccess().then(publishAccess),
  };
}
