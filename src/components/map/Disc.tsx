import { fixedColours, floatShadow, radius, themedStyles, usePalette } from '../../styles';
import { Icon, type IconName, Touch } from '../common';

export const DISC_SIZE = 48;

interface Props {
  label: string;
  icon: IconName;
  /** Makes the disc a switch. */
  on?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A round button that floats over a map. */
export function Disc({ label, icon, on, disabled, onPress }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touch
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, on && styles.on]}
    >
      <Icon name={icon} colour={on ? fixedColours.white : palette.text} />
    </Touch>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    ...floatShadow,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: palette.dark ? 1 : 0,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  on: { backgroundColor: fixedColours.on },
}));
