interface ChoiceProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label className="field">
      {label}
      <select
        value={options.findIndex(([optionValue]) => optionValue === value)}
        onChange={event => {
          const option = options[event.target.selectedIndex];
          if (option) {
            onChange(option[0]);
          }
        }}
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SegmentedField<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="field" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

interface SwitchFieldProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchField({ label, isOn, onChange }: SwitchFieldProps) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
