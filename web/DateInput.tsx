import type { DateInputProps } from '../src/services/platform';
import { radius, space, textStyles, usePalette } from '../src/styles';

export function DateInput({ label, mode, onChange, ...range }: DateInputProps) {
  const { fontFamily, fontSize } = textStyles.body;
  const style = { ...box, fontFamily, fontSize, color: usePalette().text };
  return (
    <input
      {...range}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}

const box = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.card,
  background: 'none',
};
