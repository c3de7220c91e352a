import { StyleSheet, View } from 'react-native';
import { type LayerKind, legendOf } from '../../../domain/layers/kinds';
import { fillOpacity, type Ink, inksOf, lineColour } from '../../map/zones/inks';
import { radius, space, usePalette } from '../../styles';
import { Icon, Inline, Txt } from '../common';

export function Swatch({ ink, onDark }: { ink: Ink; onDark: boolean }) {
  const colour = lineColour(ink, onDark);
  if (ink.shape === 'arrow') return <Icon name="arrow-top-right" size={16} colour={colour} />;
  const edge = { borderColor: colour, borderStyle: ink.dashed ? 'dashed' : 'solid' } as const;
  const fill =
    ink.shape === 'dot'
      ? { backgroundColor: colour, opacity: ink.fill }
      : {
          backgroundColor: ink.pale,
          opacity: 1 - (1 - fillOpacity(ink, onDark)) ** (ink.coats ?? 1),
        };
  return (
    <View style={[styles.swatch, ink.shape === 'dot' && styles.round, edge]}>
      <View style={[StyleSheet.absoluteFill, fill]} />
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
          <Swatch ink={inksOf(kind)[shade]} onDark={dark} />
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
