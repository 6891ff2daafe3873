import './Tabs.css';

interface TabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined segments that filter the list below them. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  return (
    <div className="tabs" role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          className="tabs__tab"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.count !== undefined && (
            <span className="count">{option.count}</span>
          )}
        </button>
      ))}
    </div>
  );
}
