import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';

/*
 * The date and time functions read the wall-clock part of an ISO 8601 string
 * and ignore its offset: the API sends times in the zone they are shown in.
 */

const dateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});
const fullDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** "9:30 AM" */
export function formatTime(wallTime: string): string {
  const hour = Number(wallTime.slice(11, 13));
  return `${hour % 12 || 12}:${wallTime.slice(14, 16)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Tue, Jan 12" */
export function formatDate(wallTime: string): string {
  return dateFormat.format(Date.parse(wallTime.slice(0, 10)));
}

/** "Jan 12, 2027" */
export function formatFullDate(wallTime: string): string {
  return fullDateFormat.format(Date.parse(wallTime.slice(0, 10)));
}

/** "Tue, Jan 12, 9:30 AM" */
export function formatDateTime(wallTime: string): string {
  return `${formatDate(wallTime)}, ${formatTime(wallTime)}`;
}

/** "Today", "Tomorrow" or "Yesterday", and the date otherwise. */
export function formatRelativeDate(wallTime: string, today: string): string {
  const names = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  return names[wallTime.slice(0, 10)] ?? formatDate(wallTime);
}

/** "45 min" or "1 h 30 min" */
export function formatMinutes(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** A length of time in its largest whole unit: "40 s", "12 min", "5 h", "2 d". */
export function formatInterval(intervalMs: number): string {
  const units = [
    [DAY_MS, 'd'],
    [HOUR_MS, 'h'],
    [MINUTE_MS, 'min'],
  ] as const;
  const [unitMs, unitName] = units.find(([size]) => intervalMs >= size) ?? [
    1000,
    's',
  ];
  return `${Math.max(Math.floor(intervalMs / unitMs), 0)} ${unitName}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024
    ? `${kilobytes} KB`
    : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
