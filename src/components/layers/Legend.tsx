import { StyleSheet, View } from 'react-native';
import { type LayerKind, legendOf } from '../../../domain/layers/kinds';
import { type Ink, inksOf } from '../../map/zones/inks';
import { radius, space, usePalette } from '../../styles';
import { Icon, Inline, Txt } from '../common';

interface SwatchProps {
  ink: Ink;
  onDark: boolean;
  round?: boolean;
}

export function Swatch({ ink, onDark, round }: SwatchProps) {
  const colour = onDark ? ink.dark : ink.light;
  if (ink.arrow) return <Icon name="arrow-top-right" size={16} colour={colour} />;
  const opacity = 1 - (1 - ink.fill) ** (ink.coats ?? 1);
  const edge = { borderColor: colour, borderStyle: ink.dashed ? 'dashed' : 'solid' } as const;
  return (
    <View style={[styles.swatch, round && styles.round, edge]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colour, opacity }]} />
    </View>
  );
}

export function Legend({ kind, shades }: { kind: LayerKind; shades: string[] }) {
  const { dark } = usePalette();
  const entries = Object.entries(legendOf(kind)).filter(([shade]) => shades.includes(shade));
  return (
    <Inline wrap style={styles.legend}>
      {entries.map(([shade, label]) => (
        <Inline key={shade} gap="xs">
          <Swatch ink={inksOf(kind)[shade]} onDark={dark} round={kind === 'piracy'} />
          <Txt variant="caption">{label}</Txt>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md, rowGap: space.xs },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 2, overflow: 'hidden' },
  round: { borderRadius: radius.round },
});
