import { useId, type ReactElement } from 'react';

import { keysOf } from '../../rig/address';

type ChoiceProps<Value extends string> = {
  label: string;
  options: Record<Value, { label: string }>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Choice<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const id = useId();
  const values = keysOf(options);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={({ target }) => onChange(values[target.selectedIndex] ?? value)}>
        {values.map((each) => (
          <option key={each} value={each}>
            {options[each].label}
          </option>
        ))}
      </select>
    </div>
  );
}
