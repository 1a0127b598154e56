import type { ReactElement } from 'react';
import type { RangeInputProps } from './range-input';

/** The browser's own slider, which works by keyboard and announces its value. */
export function RangeInput({
  label,
  valueText,
  value,
  min,
  max,
  color,
  onChange,
}: RangeInputProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: 48, margin: 0, accentColor: color, cursor: 'pointer' }}
    />
  );
}
