import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { ABOVE_BOTTOM_CARD, BottomCard } from '../../components/map/BottomCard';
import { OverlayMap } from '../../components/map/OverlayMap';
import { Screen } from '../../components/Screen';
import { useRouteQuery } from '../../store/routesApi';
import { InSidePanel, PANEL_WIDTH, space, themedStyles, usePalette, useWide } from '../../styles';
import { RouteForm, RouteSubmit } from './RouteForm';
import { RouteResults } from './RouteResults';
import { endShapes, variantShapes } from './routeShapes';
import { usePort, useRoutePlan } from './useRoutePlan';

export function RouteScreen() {
  const styles = useStyles();
  const palette = usePalette();
  const wide = useWide();
  const plan = useRoutePlan();
  const { vessel, values } = plan;
  const origin = usePort(values.fromLocode);
  const destination = usePort(values.destLocode);
  const query = useRouteQuery(plan.request ?? skipToken);
  const result = plan.revising && query.isFetching ? query.data : query.currentData;

  // Held by its passages, so that the choice outlasts a change of speed.
  const [chosenVia, setChosenVia] = useState<string>();
  const chosen = Math.max(
    0,
    result?.variants.findIndex(({ via }) => via.join() === chosenVia) ?? 0,
  );
  const choose = (index: number) => setChosenVia(result?.variants[index].via.join());

  const startName = origin?.name ?? (vessel && vesselTitle(vessel));
  const start = origin ?? vessel?.position;
  const shapes = useMemo(
    () => [
      ...variantShapes(result?.variants ?? [], chosen, palette),
      ...endShapes([start && { ...start, name: startName }, destination], palette),
    ],
    [result, chosen, start, startName, destination, palette],
  );

  const heading = startName && destination && `${startName} to ${destination.name}`;
  const step = result ? 'results' : 'form';
  const content = result ? (
    <RouteResults {...{ plan, result, heading, chosen }} onChoose={choose} />
  ) : (
    <RouteForm plan={plan} />
  );
  const submit = !result && <RouteSubmit plan={plan} query={query} />;

  return (
    <Screen fill title="Route calculator" subtitle={heading}>
      <View style={wide ? styles.sideBySide : styles.fill}>
        {wide && (
          <ScrollView
            key={step}
            tabIndex={0}
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            <InSidePanel value>
              {content}
              {submit}
            </InSidePanel>
          </ScrollView>
        )}
        <View style={styles.fill}>
          <OverlayMap
            label="Route map"
            features={shapes}
            fit={shapes}
            padding={wide ? undefined : ABOVE_BOTTOM_CARD}
            onPress={(_at, index) => index && choose(Number(index))}
          />
        </View>
        {!wide && (
          <BottomCard key={step} footer={submit} style={!result && styles.formCard}>
            {content}
          </BottomCard>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(palette => ({
  fill: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  panel: {
    flexGrow: 0,
    width: PANEL_WIDTH,
    borderRightWidth: 1,
    borderRightColor: palette.rule,
    backgroundColor: palette.card,
  },
  content: { gap: space.gutter, padding: space.gutter },
  formCard: { maxHeight: '82%' },
}));
