import { useFormContext } from 'react-hook-form';
import { useServerNow } from '../../api/serverClock';
import { SelectField, TextField } from '../../components/form/fields';
import { formatDate, formatDateTime, formatTime } from '../../utils/format';
import { getZoneAbbreviation, toWallTime } from '../../utils/timeZone';
import {
  parseDateAndTime,
  parseDeadline,
  type DeadlineValues,
} from './schedule';

interface DateTimeFieldsProps {
  dateName: string;
  timeName: string;
  label: string;
  timeZone: string;
  /** Hints for fields that may stay empty. */
  emptyHints?: { date: string; time: string };
}

/** A typed date and time of the enclosing form, each with the value it was read as. */
export function DateTimeFields({
  dateName,
  timeName,
  label,
  timeZone,
  emptyHints,
}: DateTimeFieldsProps) {
  const form = useFormContext<Record<string, string>>();
  const [dateText = '', timeText = ''] = form.watch([dateName, timeName]);
  const { date, time } = parseDateAndTime(dateText, timeText, {
    nowMs: useServerNow(),
    timeZone,
  });
  const dateHint =
    date.value && `${formatDate(date.value)}, ${date.value.slice(0, 4)}`;
  const timeHint =
    time.value &&
    `${formatTime(toWallTime(time.value, timeZone))} ${getZoneAbbreviation(Date.parse(time.value), timeZone)}`;
  const fallbackHints = emptyHints ?? {
    date: 'Like 1/15, Fri or tomorrow',
    time: 'Like 930a or 14:00',
  };

  return (
    <>
      <TextField
        form={form}
        name={dateName}
        label={`${label} date`}
        hint={dateHint ?? fallbackHints.date}
      />
      <TextField
        form={form}
        name={timeName}
        label={`${label} time`}
        hint={timeHint ?? fallbackHints.time}
      />
    </>
  );
}

export function ReturnFields({ timeZone }: { timeZone: string }) {
  return (
    <div className="field-grid">
      <DateTimeFields
        dateName="returnDate"
        timeName="returnPickupAt"
        label="Return"
        timeZone={timeZone}
        emptyHints={{
          date: 'Empty for the same day',
          time: 'Empty if the patient will call',
        }}
      />
    </div>
  );
}

const DEADLINE_OPTIONS = [
  { value: 'auto', label: 'Halfway to pickup, within a day' },
  { value: '15', label: 'In 15 minutes' },
  { value: '60', label: 'In 1 hour' },
  { value: '240', label: 'In 4 hours' },
  { value: 'custom', label: 'At a set time' },
];

export function DeadlineFields({
  pickupAt,
  timeZone,
}: {
  pickupAt?: string;
  timeZone: string;
}) {
  const form = useFormContext<DeadlineValues>();
  const values = form.watch();
  const deadline = parseDeadline(values, pickupAt, {
    nowMs: useServerNow(),
    timeZone,
  }).bidDeadline.value;
  const isCustom = values.deadlinePreset === 'custom';

  return (
    <div className="field-grid">
      <SelectField
        form={form}
        name="deadlinePreset"
        label="Bidding closes"
        options={DEADLINE_OPTIONS}
        hint={
          !isCustom &&
          pickupAt &&
          deadline &&
          formatDateTime(toWallTime(deadline, timeZone))
        }
      />
      {isCustom && (
        <DateTimeFields
          dateName="deadlineDate"
          timeName="bidDeadline"
          label="Deadline"
          timeZone={timeZone}
        />
      )}
    </div>
  );
}
