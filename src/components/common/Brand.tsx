import { StyleSheet, Text, View } from 'react-native';
import { fixedColours, fonts, radius } from '../../styles';
import { Icon } from './Icon';

const RINGS = [
  { share: 1, opacity: 0.25 },
  { share: 0.76, opacity: 0.55 },
];

/** An anchor in its swinging circles. */
export function Emblem({ size }: { size: number }) {
  const square = (share: number) => ({ width: size * share, height: size * share });
  return (
    <View aria-hidden style={[styles.centre, square(1)]}>
      {RINGS.map(({ share, opacity }) => (
        <View key={share} style={[styles.ring, square(share), { opacity }]} />
      ))}
      <View style={[styles.centre, styles.disc, square(0.52)]}>
        <Icon name="anchor" size={Math.round(size * 0.32)} colour={fixedColours.night} />
      </View>
    </View>
  );
}

export function Wordmark() {
  return (
    <Text role="heading" maxFontSizeMultiplier={1.3} style={styles.wordmark}>
      Road<Text style={styles.accent}>stead</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: fixedColours.white,
    borderRadius: radius.round,
  },
  disc: { borderRadius: radius.round, backgroundColor: fixedColours.paleSky },
  wordmark: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, color: fixedColours.white },
  accent: { color: fixedColours.paleSky },
});
