import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '../../hooks/useClockValue';
import { useProvider } from '../../hooks/useServices';
import { useTripProgress } from '../../hooks/useTrip';
import { formatDuration } from '../../i18n/quantityFormats';
import type { FullAssignment } from '../../types/api';
import {
  getJobKind,
  hasRide,
  type RouteGeometry,
} from '../../utils/appointment';
import { formatUsd } from '../../utils/money';
import { formatTimer } from '../../utils/time';
import { type Figure, FigurePair } from './FigurePair';
import type { RunningTripProps } from './steps';
import { TravelFigures } from './TravelFigures';
import { getWaitingFeeCents } from './tripEstimates';

function WaitingFigures({ assignment }: { assignment: FullAssignment }) {
  const { t } = useTranslation();
  const { rules } = useProvider();
  const { getStepTime } = useTripProgress(assignment);
  const waitedMs = useElapsedMs(getStepTime('at_pickup'));
  const feeCents = getWaitingFeeCents(waitedMs, rules);
  const side: Figure =
    feeCents === 0
      ? {
          label: t('trip.feeAfter', { minutes: rules.freeWaitingMin }),
          value: t('trip.feeRate', {
            amount: formatUsd(rules.waitingFeeCentsPerMin),
          }),
          color: 'textSecondary',
        }
      : {
          label: t('trip.waitingFee'),
          value: `+${formatUsd(feeCents)}`,
          color: 'success',
        };
  return (
    <FigurePair
      main={{
        label: t(`trip.${getJobKind(assignment)}.waiting`),
        value: formatTimer(waitedMs),
      }}
      side={side}
    />
  );
}

function SessionFigures({ assignment }: { assignment: FullAssignment }) {
  const { t } = useTranslation();
  const { getStepTime } = useTripProgress(assignment);
  const elapsedMs = useElapsedMs(getStepTime('on_board'));
  return (
    <FigurePair
      main={{
        label: t('trip.interpreting.underway'),
        value: formatTimer(elapsedMs),
      }}
      side={{
        label: t('trip.planned'),
        value: formatDuration(t, assignment.sessionDurationMin ?? 0),
      }}
    />
  );
}

export function TripFigures(
  props: RunningTripProps & { geometry: RouteGeometry },
) {
  const { assignment, status } = props;
  if (status === 'at_pickup') {
    return <WaitingFigures assignment={assignment} />;
  }
  if (status === 'on_board' && !hasRide(assignment)) {
    return <SessionFigures assignment={assignment} />;
  }
  return <TravelFigures {...props} />;
}
