import type { SliderProps } from '../src/services/platform';
import { TOUCH_TARGET, usePalette } from '../src/styles';

export function Slider({ label, valueText, onChange, ...range }: SliderProps) {
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: TOUCH_TARGET, margin: 0, accentColor: usePalette().control }}
    />
  );
}
