import { View } from 'react-native';
import { radius, themedStyles, usePalette } from '../../styles';
import { Txt } from './Txt';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('');
  return (
    <View aria-hidden style={styles.disc}>
      <Txt variant="label" allowFontScaling={false} colour={usePalette().tones.info.ink}>
        {initials.toUpperCase()}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.tones.info.tint,
  },
}));
