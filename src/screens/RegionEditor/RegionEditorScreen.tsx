import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Region } from '../../../domain/alerts/regions';
import { Waiting } from '../../components/common';
import { OverlayMap } from '../../components/map/OverlayMap';
import { Screen } from '../../components/Screen';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { shapeOf } from '../../map/shapes';
import { useRegionQuery } from '../../store/regionsApi';
import { RegionForm } from './RegionForm';

function RegionView({ region }: { region: Region }) {
  const features = useMemo(() => [shapeOf(region.geometry)], [region]);
  return (
    <Screen fill title={region.name} subtitle={region.caption}>
      <OverlayMap label={`Map of ${region.name}`} features={features} fit={features} />
    </Screen>
  );
}

export function RegionEditorScreen() {
  const { id, for: purpose } = useScreenParams<'RegionEditor'>() ?? {};
  const { goBack, popTo } = useScreenNavigation();
  const { user, isAdmin } = useWorkspace();
  const query = useRegionQuery(id ?? skipToken);
  const region = query.currentData;

  const leave = ({ id: drawnId, name: drawnName }: Region) =>
    purpose === 'rule' ? popTo('RuleEditor', { drawnId, drawnName }, { merge: true }) : goBack();

  if (!id) return <RegionForm onSaved={leave} />;
  if (!region) {
    return (
      <Screen title="Region">
        <Waiting query={query} what="This region" />
      </Screen>
    );
  }
  const { source, createdBy, name, geometry } = region;
  const mayEdit = source === 'team' && (isAdmin || createdBy === user.id);
  // An outline with holes or several parts came through the API, and taps cannot redraw it.
  if (!mayEdit || geometry.type !== 'Polygon' || geometry.coordinates.length > 1) {
    return <RegionView region={region} />;
  }
  const saved = { id, name, corners: geometry.coordinates[0].slice(0, -1) };
  return <RegionForm key={id} saved={saved} onSaved={leave} />;
}
