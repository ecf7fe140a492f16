import type { ReactElement } from 'react';

type SwitchProps = { label: string; on: boolean; onChange: (on: boolean) => void };

export function Switch({ label, on, onChange }: SwitchProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        className="switch"
        type="checkbox"
        role="switch"
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
