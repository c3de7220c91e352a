import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatPortTime } from '../../../domain/ports/localTime';
import type { PortDetail } from '../../../domain/ports/port';
import type { NamedSubject } from '../../../domain/subjects';
import { SECOND } from '../../../domain/time';
import { ActionTiles } from '../../components/ActionTiles';
import { Column, TabChips, Waiting } from '../../components/common';
import { AddToListSheet } from '../../components/lists/AddToListSheet';
import { portCaption } from '../../components/ports/PortRow';
import { type HeaderAction, Screen } from '../../components/Screen';
import { useRememberSubject } from '../../hooks/useRememberSubject';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { usePortQuery } from '../../store/portsApi';
import { PANEL_WIDTH, space, themedStyles, useWide } from '../../styles';
import { ActionsSheet } from './ActionsSheet';
import { PORT_TABS } from './tabs';
import { usePortActions } from './usePortActions';

/** Below this window height (at font scale 1), the actions are in a menu so that the list stays visible. */
const MIN_HEIGHT_FOR_ACTION_TILES = 660;

function useLocalTime(timeZone: string): string {
  const [time, setTime] = useState(() => formatPortTime(Date.now(), timeZone));
  useEffect(() => {
    const timer = setInterval(() => setTime(formatPortTime(Date.now(), timeZone)), 5 * SECOND);
    return () => clearInterval(timer);
  }, [timeZone]);
  return time;
}

function OpenPort({ port }: { port: PortDetail }) {
  const styles = useStyles();
  const navigation = useScreenNavigation<'Port'>();
  const { tab: wanted, full } = useScreenParams<'Port'>();
  const { value: tab, Panel } = PORT_TABS.find(({ value }) => value === wanted) ?? PORT_TABS[0];
  const subject = useMemo(
    (): NamedSubject => ({ subjectType: 'port', subjectId: port.locode, subjectName: port.name }),
    [port.locode, port.name],
  );
  useRememberSubject(subject);
  const subtitle = `${portCaption(port)}\nLocal time ${useLocalTime(port.timeZone)}`;
  const [sheet, setSheet] = useState<'actions' | 'lists'>();
  const closeSheet = () => setSheet(undefined);
  const actions = usePortActions(port, () => setSheet('lists'));
  const { height, fontScale } = useWindowDimensions();
  const menuAction: HeaderAction | false = height / fontScale < MIN_HEIGHT_FOR_ACTION_TILES && {
    label: 'Actions',
    icon: 'dots-vertical',
    onPress: () => setSheet('actions'),
  };
  const resize: HeaderAction | false = useWide() && {
    label: full ? 'Show beside the map' : 'Expand to full width',
    icon: full ? 'arrow-collapse' : 'arrow-expand',
    onPress: () => navigation.setParams({ full: full ? undefined : 'true' }),
  };

  return (
    <Screen fill title={port.name} subtitle={subtitle} actions={[resize, menuAction]}>
      <Column style={styles.top}>
        {!menuAction && (
          <View style={styles.tiles}>
            <ActionTiles actions={actions} />
          </View>
        )}
        <TabChips
          label="Port"
          choices={PORT_TABS}
          value={tab}
          onChange={chosen =>
            navigation.setParams({ tab: chosen, sort: undefined, order: undefined })
          }
        />
      </Column>
      <Panel port={port} subject={subject} />
      {sheet === 'actions' && (
        <ActionsSheet title={port.name} actions={actions} onClose={closeSheet} />
      )}
      {sheet === 'lists' && <AddToListSheet subject={subject} onClose={closeSheet} />}
    </Screen>
  );
}

export function PortScreen() {
  const query = usePortQuery(useScreenParams<'Port'>().locode);
  const port = query.currentData;
  if (port) return <OpenPort key={port.locode} port={port} />;
  return (
    <Screen title="Port">
      <Waiting query={query} what="This port" />
    </Screen>
  );
}

const useStyles = themedStyles(palette => ({
  tiles: { maxWidth: PANEL_WIDTH },
  top: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
}));
