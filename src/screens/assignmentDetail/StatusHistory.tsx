import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Timeline, type TimelineEntry } from '../../components/Timeline';
import { useServices } from '../../hooks/useServices';
import { useTripProgress } from '../../hooks/useTrip';
import { formatNearTime } from '../../i18n/dateFormats';
import { isFinalStatus, type StepType } from '../../stores/localTrip';
import type { Assignment } from '../../types/api';
import { getJobKind } from '../../utils/appointment';
import { toIsoTimeInZoneOf } from '../../utils/time';

const STEP_TYPES: StepType[] = [
  'en_route',
  'at_pickup',
  'on_board',
  'at_destination',
  'no_show',
];

/** What has happened, in time order, followed by the steps still to come. */
export function StatusHistory({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { status, getStepTime } = useTripProgress(assignment);
  const getStepLabel = (type: StepType) =>
    t(`trip.${getJobKind(assignment)}.steps.${type}`);

  function formatEventTime(isoTime: string) {
    const { scheduledPickupAt, zoneAbbreviations } = assignment;
    const zonedTime = toIsoTimeInZoneOf(Date.parse(isoTime), scheduledPickupAt);
    return formatNearTime(t, zonedTime, clock.getNowMs(), zoneAbbreviations);
  }

  const pastEntries = [
    { label: t('statuses.transport.awarded'), at: assignment.awardedAt },
    {
      label: t('assignment.patientNotified'),
      at: assignment.patientNotifiedAt,
    },
    ...STEP_TYPES.map(type => ({
      label: getStepLabel(type),
      at: getStepTime(type),
    })),
  ]
    .flatMap(({ label, at }) => (at ? [{ label, at }] : []))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .map(({ label, at }): TimelineEntry => ({
      label,
      state: 'done',
      detail: formatEventTime(at),
    }));

  function getRemainingEntries(): TimelineEntry[] {
    if (status === 'cancelled') {
      const detail = assignment.endedAt && formatEventTime(assignment.endedAt);
      const label = t('statuses.transport.cancelled');
      return [{ label, state: 'stopped', detail }];
    }
    if (isFinalStatus(status)) {
      return [];
    }
    return STEP_TYPES.filter(
      type => type !== 'no_show' && !getStepTime(type),
    ).map(type => ({
      label: getStepLabel(type),
      state: 'pending',
      detail: null,
    }));
  }

  return (
    <Card title={t('assignment.history')}>
      <Timeline entries={[...pastEntries, ...getRemainingEntries()]} />
    </Card>
  );
}
