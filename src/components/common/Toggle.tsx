import { Platform, StyleSheet, Switch, View } from 'react-native';
import { fixedColours, space, TOUCH_TARGET, usePalette } from '../../styles';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

// In a browser the track is slimmer than the thumb, so the thumb carries the colour.
const inBrowser = Platform.OS === 'web';

export function Toggle({ label, value, onChange, disabled }: Props) {
  const palette = usePalette();
  const onColours = inBrowser
    ? { track: '#90CAF9', thumb: palette.control }
    : { track: palette.control, thumb: fixedColours.white };
  return (
    <View style={styles.target}>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: '#9E9E9E', true: onColours.track }}
        thumbColor={value ? onColours.thumb : fixedColours.white}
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
