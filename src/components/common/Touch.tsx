import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless given another role, that shows hover and press. */
export function Touch({ style, role = 'button', ...pressable }: TouchProps) {
  const styleIn = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
    style,
    hovered && styles.hovered,
    pressed && styles.pressed,
    pressable.disabled && styles.disabled,
  ];
  return <Pressable {...pressable} role={role} style={styleIn} />;
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
