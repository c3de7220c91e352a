import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/text';
import { useFormat } from '../../hooks/useSession';
import { type Camera, nmPerPoint } from '../../map/camera';
import { radius, space, usePalette } from '../../styles';
import { Inline, Txt } from '../common';

const LONGEST_BAR = 72;

/** The largest 1, 2 or 5 times a power of ten that is within the limit. */
function roundFigureWithin(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
}

/** The scale bar and the credits. */
export function MapFooter({ camera, attribution }: { camera: Camera; attribution: string }) {
  const { toDistance, distanceUnit } = useFormat();
  const { page, quiet } = usePalette();
  const perPoint = toDistance(nmPerPoint(camera));
  const distance = roundFigureWithin(LONGEST_BAR * perPoint);
  return (
    <Inline style={[styles.footer, { backgroundColor: page }]}>
      <View style={[styles.bar, { width: distance / perPoint, borderColor: quiet }]} />
      <Txt variant="caption" quiet style={styles.text}>
        {`${distance < 1 ? distance : formatNumber(distance)} ${distanceUnit} · ${attribution}`}
      </Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.tag,
    opacity: 0.92,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
  text: { flexShrink: 1, fontSize: 11 },
});
