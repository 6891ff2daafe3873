import { mdiCrosshairsGps, mdiSignalOff } from '@mdi/js';
import { useMemo } from 'react';
import { splitAddress } from '../../../../src/utils/address';
import { useTrackPoints } from '../../api/appointments';
import { useServerNow } from '../../api/serverClock';
import type { Appointment } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { MapFit, MapLine, MapPin } from '../../components/map/layers';
import { MapFrame } from '../../components/map/MapFrame';
import { MapRoute } from '../../components/map/MapRoute';
import { RouteStops } from '../../components/RouteStops';
import { usePreferences } from '../../hooks/usePreferences';
import { RUNNING_STATUSES } from '../../labels/appointments';
import { formatDistance } from '../../utils/distance';
import {
  formatCount,
  formatInterval,
  formatMinutes,
  joinParts,
} from '../../utils/format';
import { splitTrack } from './track';
import './TripMapCard.css';

function LastPositionBadge({
  recordedAt,
  isStale,
}: {
  recordedAt?: string;
  isStale: boolean;
}) {
  const nowMs = useServerNow(1000);
  if (!recordedAt) {
    return <Badge icon={mdiSignalOff} label="No position yet" />;
  }
  return (
    <Badge
      icon={isStale ? mdiSignalOff : mdiCrosshairsGps}
      tone={isStale ? 'danger' : 'success'}
      label={`Last position ${formatInterval(nowMs - Date.parse(recordedAt))} ago`}
    />
  );
}

function Address({ address }: { address: string }) {
  const { title, subtitle } = splitAddress(address);
  return (
    <>
      <strong>{title}</strong>
      <div className="caption">{subtitle}</div>
    </>
  );
}

export function TripMapCard({ appointment }: { appointment: Appointment }) {
  const { distanceUnit } = usePreferences();
  const track = useTrackPoints(appointment.id);
  const { events, isRouteEstimated } = appointment;
  const gaps = useMemo(
    () => events.filter(event => event.type === 'tracking_gap'),
    [events],
  );
  const segments = useMemo(
    () => splitTrack(track.data ?? [], gaps),
    [track.data, gaps],
  );

  const hasRide = appointment.serviceType !== 'interpreting';
  const isRunning = RUNNING_STATUSES.includes(appointment.status);
  const isStale = gaps.some(gap => !gap.endedAt);
  const points = track.data ?? [];
  const lastPoint = points.at(-1);
  const pickup = { lat: appointment.pickupLat, lng: appointment.pickupLng };
  const destination = { lat: appointment.destLat, lng: appointment.destLng };
  const routeSummary = joinParts(
    formatDistance(appointment.estDistanceKm, distanceUnit),
    formatMinutes(appointment.estDurationMin),
    isRouteEstimated && 'estimated',
  );

  return (
    <Card
      title={isRunning ? 'Live view' : 'Route'}
      isFlush
      actions={
        isRunning ? (
          <LastPositionBadge
            recordedAt={lastPoint?.recordedAt}
            isStale={isStale}
          />
        ) : (
          hasRide && <span className="caption">{routeSummary}</span>
        )
      }
    >
      <MapFrame label="Map of the trip" height={isRunning ? 380 : 280}>
        {hasRide && (
          <MapRoute
            polyline={appointment.routePolyline}
            isEstimated={isRouteEstimated}
          />
        )}
        {segments.map((segment, index) => (
          <MapLine
            key={index}
            kind={segment.kind}
            coordinates={segment.points}
          />
        ))}
        <MapPin
          kind="pickup"
          label={hasRide ? 'Pickup' : 'Session'}
          coordinate={pickup}
        />
        {hasRide && (
          <MapPin
            kind="destination"
            label="Destination"
            coordinate={destination}
          />
        )}
        {isRunning && lastPoint && (
          <MapPin
            kind={isStale ? 'stale' : 'provider'}
            label={appointment.providerCompanyName ?? ''}
            coordinate={lastPoint}
          />
        )}
        <MapFit
          coordinates={[pickup, destination, ...points]}
          fitKey={String(points.length)}
          stopsOnInteraction
        />
      </MapFrame>
      <div className="trip-map__footer">
        <RouteStops
          pickup={<Address address={appointment.pickupAddress} />}
          destination={hasRide && <Address address={appointment.destAddress} />}
        />
        <ul className="trip-map__legend caption">
          {points.length > 0 && (
            <li className="tone-success">
              {formatCount(points.length, 'position')} tracked
            </li>
          )}
          {gaps.length > 0 && (
            <li className="tone-danger trip-map__gap">
              {formatCount(gaps.length, 'tracking gap')}
            </li>
          )}
          {track.error && (
            <li className="tone-warning">The track didn’t load</li>
          )}
        </ul>
      </div>
    </Card>
  );
}
