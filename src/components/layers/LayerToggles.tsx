import { StyleSheet } from 'react-native';
import { isOutdated, LAYER_KINDS, type LayerKind, LAYERS } from '../../../domain/layers/kinds';
import type { LayerStatus } from '../../../domain/layers/layer';
import { useFormat } from '../../hooks/useSession';
import { useLayersQuery } from '../../store/layersApi';
import { space } from '../../styles';
import { Card, Column, Inline, Loaded, Pill, Toggle, Txt } from '../common';
import { Legend } from './Legend';
import { formatUpdate } from './provenance';

interface RowProps {
  layer: LayerStatus;
  on: boolean;
  onChange(on: boolean): void;
}

function LayerRow({ layer, on, onChange }: RowProps) {
  const format = useFormat();
  const { kind, source, edition, updatedAt, shades } = layer;
  const { name } = LAYERS[kind];
  // An answer kept for working offline goes on ageing.
  const outdated = layer.outdated || (!!updatedAt && isOutdated(kind, updatedAt, Date.now()));
  return (
    <Card role="group" aria-label={`${name} layer`} style={styles.row}>
      <Inline>
        <Column fill gap="none">
          <Inline wrap style={styles.title}>
            <Txt variant="row">{name}</Txt>
            {outdated && <Pill label="Outdated" tone="warning" />}
            {!updatedAt && <Pill label="No data loaded" />}
          </Inline>
          {!!updatedAt && (
            <Txt variant="caption" quiet>
              {edition ?? source} · {formatUpdate(updatedAt, format)}
            </Txt>
          )}
        </Column>
        <Toggle label={name} value={on} onChange={onChange} />
      </Inline>
      {on && !!updatedAt && <Legend kind={kind} shades={shades} />}
      {on && !!updatedAt && kind === 'ice' && (
        <Txt variant="caption" quiet>
          Unshaded water may lie outside the chart.
        </Txt>
      )}
      {on && !updatedAt && (
        <Txt variant="caption" quiet>
          An empty map does not mean clear water. Ask whoever runs your server to load this layer.
        </Txt>
      )}
    </Card>
  );
}

interface Props {
  shown: readonly LayerKind[];
  onChange(shown: LayerKind[]): void;
}

export function LayerToggles({ shown, onChange }: Props) {
  const query = useLayersQuery();
  const set = (changed: LayerKind, on: boolean) =>
    onChange(LAYER_KINDS.filter(kind => (kind === changed ? on : shown.includes(kind))));
  return (
    <Loaded query={query} what="The list of layers">
      {layers => (
        <Column gap="sm">
          {layers.map(layer => (
            <LayerRow
              key={layer.kind}
              layer={layer}
              on={shown.includes(layer.kind)}
              onChange={on => set(layer.kind, on)}
            />
          ))}
        </Column>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.sm, paddingRight: space.sm },
  title: { rowGap: 0 },
});
