import type { RegionSummary } from '../../../domain/alerts/regions';
import { EmptyState, type IconName, Row } from '../common';

const ICONS: Record<RegionSummary['source'], IconName> = {
  team: 'vector-polygon',
  sea: 'waves',
  layer: 'layers-outline',
};

export function RegionRow({ region, onPress }: { region: RegionSummary; onPress(): void }) {
  const { source, name, caption } = region;
  return <Row icon={ICONS[source]} title={name} caption={caption} onPress={onPress} />;
}

export function NoRegionFound() {
  return (
    <EmptyState
      icon="vector-polygon"
      title="No region found"
      text="Try another name, or draw the region yourself."
    />
  );
}
