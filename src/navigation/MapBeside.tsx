import {
  NavigationContext,
  type NavigationProp,
  NavigationRouteContext,
  type ParamListBase,
  type Route,
  useIsFocused,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import type { Subject } from '../../domain/subjects';
import { MapScreen } from '../screens/Map/MapScreen';
import { InSidePanel, PANEL_WIDTH, themedStyles, useWide } from '../styles';

/** The Map tab's first screen. At desktop width `MapBeside` draws the map instead. */
export function MapHome() {
  const inView = useIsFocused();
  return useWide() ? null : <MapScreen inView={inView} />;
}

function useSubjectOf({ name, params }: Route<string>): Subject | undefined {
  const { id, locode, full } = (params ?? {}) as Record<string, string>;
  return useMemo(() => {
    if (name === 'Vessel') return { subjectType: 'vessel', subjectId: id };
    if (name === 'Port' && !full) return { subjectType: 'port', subjectId: locode };
  }, [name, id, locode, full]);
}

interface Props {
  routes: Route<string>[];
  homeNavigation: NavigationProp<ParamListBase>;
  children: ReactNode;
}

/** At desktop width, narrows a stack to a side panel beside the map while it shows a vessel or port. */
export function MapBeside({ routes, homeNavigation, children }: Props) {
  const styles = useStyles();
  const wide = useWide();
  const tabInView = useIsFocused();
  const [home, top] = [routes[0], routes[routes.length - 1]];
  const selected = useSubjectOf(top);
  const asPanel = wide && selected !== undefined;
  const mapAlone = wide && top.name === 'Map';
  const shown = asPanel || mapAlone;
  // The Map tab keeps its map, and so its view, under whatever opens on top.
  const kept = shown || (wide && home.name === 'Map');

  return (
    <View style={styles.both}>
      <View style={[asPanel ? styles.panel : styles.fill, mapAlone && styles.hidden]}>
        <InSidePanel value={asPanel}>{children}</InSidePanel>
      </View>
      {kept && (
        <View style={shown ? styles.fill : styles.hidden}>
          <NavigationContext value={homeNavigation}>
            <NavigationRouteContext value={home}>
              <MapScreen inView={shown && tabInView} selected={selected} />
            </NavigationRouteContext>
          </NavigationContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  both: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { width: PANEL_WIDTH, borderRightWidth: 1, borderRightColor: palette.rule },
  hidden: { display: 'none' },
}));
