import { useProfile } from '../api/profile';
import { formatFullDate, formatTime } from '../utils/format';
import { toWallTime } from '../utils/timeZone';

/** Shows `instant` in the company's time zone. */
export function CompanyDate({
  instant,
  hasTime,
}: {
  instant: string;
  hasTime?: boolean;
}) {
  const wallTime = toWallTime(instant, useProfile().company.timeZone);
  return (
    <time className="numeric" dateTime={instant}>
      {formatFullDate(wallTime)}
      {hasTime && `, ${formatTime(wallTime)}`}
    </time>
  );
}
