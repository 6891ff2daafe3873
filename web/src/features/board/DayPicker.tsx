import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { Button, IconButton } from '../../components/Button';
import { DateFilter } from '../../components/Filters';
import { useShortcuts } from '../../hooks/useShortcuts';
import { addDays } from '../../utils/calendar';

interface DayPickerProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DayPicker({ date, today, onChange }: DayPickerProps) {
  const showPreviousDay = () => onChange(addDays(date, -1));
  const showNextDay = () => onChange(addDays(date, 1));
  const showToday = () => onChange(today);
  useShortcuts({ '[': showPreviousDay, ']': showNextDay, t: showToday });

  return (
    <>
      <Button onClick={showToday}>Today</Button>
      <IconButton
        icon={mdiChevronLeft}
        label="Previous day"
        variant="secondary"
        onClick={showPreviousDay}
      />
      <DateFilter
        label="Day"
        value={date}
        onChange={value => value && onChange(value)}
      />
      <IconButton
        icon={mdiChevronRight}
        label="Next day"
        variant="secondary"
        onClick={showNextDay}
      />
    </>
  );
}
