import { ActivityIndicator, StyleSheet } from 'react-native';
import { fixedColours, radius, space, TOUCH_TARGET, usePalette } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

interface Props extends Pick<TouchProps, 'style' | 'disabled' | 'aria-label'> {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, busy, style, ...touch }: Props) {
  const palette = usePalette();
  const [backgroundColor, borderColor, ink] = {
    primary: [palette.brand, palette.brand, palette.onBrand],
    secondary: [palette.page, palette.link, palette.link],
    plain: ['transparent', 'transparent', palette.link],
    danger: [fixedColours.danger, fixedColours.danger, fixedColours.white],
  }[kind];

  return (
    <Touch
      {...touch}
      disabled={touch.disabled || busy}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, borderColor }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={20} colour={ink} />}
      <Txt variant="row" colour={ink} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'style' | 'disabled'> {
  icon: IconName;
  colour?: string;
}

export function IconButton({ label, icon, colour, onPress, style, disabled }: IconButtonProps) {
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.icon, style]}
    >
      <Icon name={icon} colour={colour} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
