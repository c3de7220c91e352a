import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatLatLon } from '../../../domain/format';
import { type LatLon, RADIANS, wrapDegrees } from '../../../domain/geo';
import { type LayerKind, legendOf } from '../../../domain/layers/kinds';
import { type Constraint, MAX_TAP_RADIUS_NM } from '../../../domain/layers/layer';
import { useFormat } from '../../hooks/useSession';
import { inksOf } from '../../map/zones/inks';
import { isUnreachable, messageOf } from '../../services/failure';
import { useConstraintsQuery } from '../../store/layersApi';
import { fixedColours, floatShadow, radius, space } from '../../styles';
import { Column, IconButton, Inline, Pill, Txt } from '../common';
import { Swatch } from './Legend';
import { formatUpdate } from './provenance';

const { onNight, quietOnNight } = fixedColours;
const FINGER_RADIUS = 14;
const NM_PER_POINT_AT_ZOOM_0 = (360 * 60) / 512;

function fingerRadiusNm(lat: number, zoom: number): number {
  const nmPerPoint = (NM_PER_POINT_AT_ZOOM_0 * Math.cos(lat * RADIANS)) / 2 ** zoom;
  return Number(Math.min(MAX_TAP_RADIUS_NM, FINGER_RADIUS * nmPerPoint).toFixed(3));
}

function Entry({ constraint }: { constraint: Constraint }) {
  const format = useFormat();
  const { kind, title, constraintText, shade, source, edition, updatedAt, outdated } = constraint;
  const ink = shade && inksOf(kind)[shade];
  return (
    <Column gap="xs" style={styles.entry}>
      <Txt role="heading" aria-level={2} variant="row" colour={onNight}>
        {title}
      </Txt>
      {(!!ink || outdated) && (
        <Inline wrap>
          {!!ink && <Swatch ink={ink} onDark />}
          {!!ink && (
            <Txt variant="tag" colour={quietOnNight}>
              {legendOf(kind)[shade]}
            </Txt>
          )}
          {outdated && <Pill label="Outdated" tone="warning" />}
        </Inline>
      )}
      {constraintText.split('\n').map((paragraph, i) => (
        <Txt key={i} selectable variant="small" colour={onNight}>
          {paragraph}
        </Txt>
      ))}
      <Txt variant="caption" colour={quietOnNight}>
        {[source, edition, `Updated ${formatUpdate(updatedAt, format)}`]
          .filter(Boolean)
          .join(' · ')}
      </Txt>
    </Column>
  );
}

interface Props {
  at: LatLon;
  /** The map's zoom at the tap, so that a dot under the finger counts. */
  zoom?: number;
  kinds: readonly LayerKind[];
  onClose(): void;
}

/** What the visible layers say of a tapped point. Draws nothing where they say nothing. */
export function ConstraintCard({ at, zoom, kinds, onClose }: Props) {
  const { height } = useWindowDimensions();
  const point = { lat: Number(at.lat.toFixed(5)), lon: Number(wrapDegrees(at.lon).toFixed(5)) };
  const radiusNm = zoom === undefined ? undefined : fingerRadiusNm(at.lat, zoom);
  const { currentData = [], error } = useConstraintsQuery(
    { ...point, radiusNm },
    { skip: kinds.length === 0 },
  );
  const constraints = currentData.filter(({ kind }) => kinds.includes(kind));
  if (constraints.length === 0 && !error) return null;

  return (
    <View role="region" aria-label="Constraints" style={styles.card}>
      <Inline style={styles.head}>
        <Txt variant="caption" colour={quietOnNight} style={styles.position}>
          {formatLatLon(point)}
          {constraints.length > 1 && ` · ${constraints.length} entries`}
        </Txt>
        <IconButton label="Close" icon="close" colour={onNight} onPress={onClose} />
      </Inline>
      <ScrollView tabIndex={0} style={{ maxHeight: height * 0.42 }}>
        {constraints.map((constraint, i) => (
          <Entry key={i} constraint={constraint} />
        ))}
        {constraints.length === 0 && (
          <Txt variant="small" colour={onNight} style={styles.entry}>
            {isUnreachable(error) ? 'Reading the rules here needs a connection.' : messageOf(error)}
          </Txt>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 440,
    borderWidth: 1,
    borderColor: fixedColours.nightRule,
    borderRadius: radius.map,
    backgroundColor: fixedColours.nightCard,
    ...floatShadow,
  },
  head: { paddingLeft: space.gutter, paddingRight: space.xs },
  position: { flex: 1 },
  entry: {
    marginHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: fixedColours.nightRule,
  },
});
