import { useId, type ReactElement } from 'react';

type DialProps = {
  label: string;
  min: number;
  max: number;
  step: number;
  degrees: number;
  onChange: (degrees: number) => void;
};

export function Dial({ label, degrees, onChange, ...range }: DialProps): ReactElement {
  const id = useId();
  return (
    <div className="dial">
      <label htmlFor={id}>{label}</label>
      <input id={id} type="range" {...range} value={degrees} onChange={({ target }) => onChange(target.valueAsNumber)} />
      <span aria-hidden>{degrees}°</span>
    </div>
  );
}
