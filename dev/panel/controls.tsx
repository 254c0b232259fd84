import type { ReactElement } from "react";

type ChoiceProps<Option> = {
  label: string;
  options: readonly Option[];
  value: Option;
  suffix?: string;
  onChange(option: NoInfer<Option>): void;
};

export function Choice<Option extends string | number>(props: ChoiceProps<Option>): ReactElement {
  const { label, options, value, suffix, onChange } = props;
  return (
    <div className="rig-choice" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div>
        {options.map((option) => (
          <label key={option}>
            <input
              type="radio"
              name={label}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {option}
            {suffix}
          </label>
        ))}
      </div>
    </div>
  );
}

type ToggleProps = { label: string; on: boolean; onChange(on: boolean): void };

export function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  return (
    <label className="rig-toggle">
      {label}
      <input type="checkbox" role="switch" checked={on} onChange={() => onChange(!on)} />
    </label>
  );
}
