import type { LayerKind } from '../../../domain/layers/kinds';
import type { RouteWarning } from '../../../domain/layers/layer';
import { useFormat } from '../../hooks/useSession';
import { Column, type IconName, Notice } from '../common';

const ICONS: Partial<Record<LayerKind, IconName>> = {
  war: 'shield-alert-outline',
  inl: 'map-marker-alert-outline',
  polar: 'compass-outline',
  ice: 'snowflake',
};

/** The areas that a route crosses. Those under the same rule share a notice. */
export function RouteWarnings({ warnings }: { warnings: readonly RouteWarning[] }) {
  const format = useFormat();
  const rules = new Map(warnings.map(({ text, kind }) => [text, kind]));
  if (rules.size === 0) return null;
  return (
    <Column gap="sm">
      {[...rules].map(([text, kind]) => {
        const areas = warnings
          .filter(warning => warning.text === text)
          .map(({ title, distanceNm }) => `${title} (${format.distance(distanceNm)})`);
        const title = `${kind === 'war' ? 'War risk: ' : ''}${areas.join('; ')}`;
        return <Notice key={text} tone="warning" icon={ICONS[kind]} title={title} text={text} />;
      })}
    </Column>
  );
}
