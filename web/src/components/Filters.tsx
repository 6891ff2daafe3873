import { mdiMagnify } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useShortcuts } from '../hooks/useShortcuts';
import { Icon } from './Icon';
import './Filters.css';

const SEARCH_DELAY_MS = 200;
const SEARCH_MAX_LENGTH = 100;

interface FilterProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Reports the text once typing pauses. The `/` key focuses it. */
export function SearchFilter({ label, value, onChange }: FilterProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const timerRef = useRef<number>(undefined);
  useShortcuts({ '/': () => inputRef.current?.select() });
  useEffect(() => () => clearTimeout(timerRef.current), []);

  // Follows a change of `value` from elsewhere, such as "Clear filters".
  useEffect(() => {
    if (inputRef.current && inputRef.current !== document.activeElement) {
      inputRef.current.value = value;
    }
  }, [value]);

  return (
    <div className="search-filter">
      <Icon path={mdiMagnify} />
      <input
        ref={inputRef}
        className="input"
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={SEARCH_MAX_LENGTH}
        onChange={({ target }) => {
          clearTimeout(timerRef.current);
          timerRef.current = window.setTimeout(
            () => onChange(target.value.trim()),
            SEARCH_DELAY_MS,
          );
        }}
        onKeyDown={event => {
          if (event.key === 'Enter') {
            event.currentTarget.blur();
          }
        }}
      />
      <kbd aria-hidden="true">/</kbd>
    </div>
  );
}

interface SelectFilterProps extends FilterProps {
  allLabel: string;
  options: readonly { value: string; label: string }[];
}

export function SelectFilter({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectFilterProps) {
  return (
    <select
      className="input filter"
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
    >
      <option value="">{allLabel}</option>
      {options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

export function DateFilter({ label, value, onChange }: FilterProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  // Uncontrolled, because a partly typed date has no `value` to round-trip.
  useEffect(() => {
    if (inputRef.current && inputRef.current.value !== value) {
      inputRef.current.value = value;
    }
  }, [value]);

  return (
    <input
      ref={inputRef}
      className="input filter"
      type="date"
      aria-label={label}
      min="2000-01-01"
      max="2999-12-31"
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
