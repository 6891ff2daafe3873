import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useSettings, useTripState } from '../../hooks/useServices';
import { formatTime } from '../../i18n/dateFormats';
import {
  formatDistance,
  formatDuration,
  joinParts,
} from '../../i18n/quantityFormats';
import { getJobKind, type RouteGeometry } from '../../utils/appointment';
import { MINUTE_MS, toIsoTimeInZoneOf } from '../../utils/time';
import { FigurePair } from './FigurePair';
import type { RunningTripProps } from './steps';
import { estimateApproach, estimateRide } from './tripEstimates';

/** The time, distance and ETA to the next stop, from the latest fix. */
export function TravelFigures({
  assignment,
  status,
  geometry,
}: RunningTripProps & { geometry: RouteGeometry }) {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const position = useTripState(state => state.position);
  const minuteStartMs = useClockValue(nowMs => nowMs - (nowMs % MINUTE_MS));
  const isApproach = status === 'en_route';
  const label = t(
    `trip.${getJobKind(assignment)}.${isApproach ? 'enRoute' : 'underway'}`,
  );
  if (!position) {
    return <FigurePair main={{ label, value: t('trip.locating') }} />;
  }

  const { scheduledPickupAt, zoneAbbreviations } = assignment;
  const { distanceKm, durationMin } = isApproach
    ? estimateApproach(position, geometry.pickup)
    : estimateRide(position, geometry.route, assignment);
  if (durationMin === 0) {
    return <FigurePair main={{ label, value: t('trip.arrivingNow') }} />;
  }
  const etaMs = minuteStartMs + durationMin * MINUTE_MS;
  const isLate = isApproach && etaMs > Date.parse(scheduledPickupAt);
  const eta = toIsoTimeInZoneOf(etaMs, scheduledPickupAt);

  return (
    <FigurePair
      main={{
        label: joinParts(label, formatDistance(distanceKm, distanceUnit)),
        value: formatDuration(t, durationMin),
      }}
      side={{
        label: t(isLate ? 'trip.lateEta' : 'trip.eta'),
        value: formatTime(t, eta, zoneAbbreviations),
        color: isLate ? 'warning' : 'text',
      }}
    />
  );
}
