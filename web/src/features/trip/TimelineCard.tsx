import type { Appointment } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Item } from '../../components/ItemList';
import { usePreferences } from '../../hooks/usePreferences';
import { formatDateTime, formatTime } from '../../utils/format';
import { getDateInZone, toWallTime } from '../../utils/timeZone';
import { buildTimeline } from './timeline';

export function TimelineCard({ appointment }: { appointment: Appointment }) {
  const { distanceUnit } = usePreferences();
  const { timeZone } = appointment;
  const entries = buildTimeline(appointment, distanceUnit);

  /** Names the date only where it differs from the previous entry's. */
  function formatEntryTime(at: string, previousAt?: string): string {
    const isSameDate =
      previousAt &&
      getDateInZone(previousAt, timeZone) === getDateInZone(at, timeZone);
    const wallTime = toWallTime(at, timeZone);
    return isSameDate ? formatTime(wallTime) : formatDateTime(wallTime);
  }

  return (
    <Card title="Timeline">
      <ol className="item-list item-list--timeline">
        {entries.map(({ at, title, warnings, ...itemProps }, index) => (
          <Item
            key={index}
            {...itemProps}
            title={
              <span className="row">
                {title}
                {warnings?.map(warning => (
                  <Badge key={warning} label={warning} tone="warning" />
                ))}
              </span>
            }
            trailing={
              <time className="numeric" dateTime={at}>
                {formatEntryTime(at, entries[index - 1]?.at)}
              </time>
            }
          />
        ))}
      </ol>
    </Card>
  );
}
