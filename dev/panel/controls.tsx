import type {ReactElement} from 'react';

interface ChoiceProps<T> {
  label: string;
  options: [value: NoInfer<T>, label: string][];
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function Choice<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      {options.map(([option, text]) => (
        <label key={text}>
          <input
            type="radio"
            name={label}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {text}
        </label>
      ))}
    </div>
  );
}

interface TickProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Tick({label, value, onChange}: TickProps): ReactElement {
  return (
    <label className="tick">
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
