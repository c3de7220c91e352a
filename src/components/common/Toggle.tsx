import { Platform, StyleSheet, Switch, View } from 'react-native';
import { fixedColours, space, TOUCH_TARGET, usePalette } from '../../styles';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

// In a browser the track is slimmer than the thumb, which takes its "on" colour from its own prop.
const inBrowser = Platform.OS === 'web';

export function Toggle({ label, value, onChange, disabled }: Props) {
  const palette = usePalette();
  const colours = inBrowser
    ? { trackColor: { false: '#9E9E9E', true: '#90CAF9' }, activeThumbColor: palette.control }
    : { trackColor: { false: palette.outline, true: palette.control } };
  return (
    <View style={styles.target}>
      <Switch
        {...colours}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={fixedColours.white}
        hitSlop={space.sm}
        style={inBrowser && styles.large}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.sm },
  large: { height: 24 },
});
