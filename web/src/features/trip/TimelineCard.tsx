import type { Appointment } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Item } from '../../components/ItemList';
import { usePreferences } from '../../hooks/usePreferences';
import { formatDateTime } from '../../utils/format';
import { toWallTime } from '../../utils/timeZone';
import { buildTimeline } from './timeline';

export function TimelineCard({ appointment }: { appointment: Appointment }) {
  const { distanceUnit } = usePreferences();
  return (
    <Card title="Timeline">
      <ol className="item-list item-list--timeline">
        {buildTimeline(appointment, distanceUnit).map(
          ({ at, title, warnings, ...itemProps }, index) => (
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
                  {formatDateTime(toWallTime(at, appointment.timeZone))}
                </time>
              }
            />
          ),
        )}
      </ol>
    </Card>
  );
}
