import type { ReactNode } from 'react';
import './RouteStops.css';

/** The pickup over the destination, marked by a ring and a square. */
export function RouteStops({
  pickup,
  destination,
}: {
  pickup: ReactNode;
  destination?: ReactNode;
}) {
  return (
    <div className="route-stops">
      <div className="route-stop route-stop--pickup">{pickup}</div>
      {destination && (
        <div className="route-stop route-stop--destination">
          <span className="visually-hidden">to </span>
          {destination}
        </div>
      )}
    </div>
  );
}
