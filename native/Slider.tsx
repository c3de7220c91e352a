import CommunitySlider from '@react-native-community/slider';
import type { SliderProps } from '../src/services/platform';
import { TOUCH_TARGET, usePalette } from '../src/styles';

export function Slider({ label, valueText, value, min, max, step, onChange }: SliderProps) {
  const palette = usePalette();
  // The native slider holds 32-bit floats, too coarse for times, so it counts steps.
  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={Math.round((value - min) / step)}
      minimumValue={0}
      maximumValue={Math.ceil((max - min) / step)}
      step={1}
      onValueChange={steps => onChange(Math.min(max, min + steps * step))}
      minimumTrackTintColor={palette.control}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.control}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
