import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, usePalette } from '../../styles';
import { Txt } from './Txt';

interface Props {
  label: string;
  tone?: Tone;
  /** The colour of a dot before the label. */
  dot?: string;
}

export function Pill({ label, tone = 'neutral', dot }: Props) {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {!!dot && <Dot colour={dot} size={8} />}
      <Txt variant="tag" colour={ink} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

export function Dot({ colour, size = 12 }: { colour: string; size?: number }) {
  const { dark, quiet } = usePalette();
  const edge = dark && { borderWidth: 1, borderColor: quiet };
  return (
    <View style={[styles.dot, edge, { width: size, height: size, backgroundColor: colour }]} />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
  dot: { borderRadius: radius.round },
});
